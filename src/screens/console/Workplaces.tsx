import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { estatesWithRole, standingIn } from '../../../domain/access';
import { SectionTitle } from '../../components/Panel';
import { Row } from '../../components/Row';
import { useLive } from '../../hooks/useLive';
import { useConsoleMenu } from '../../navigation/consoleMenu';
import { estateById } from '../../services/households';
import { useAccess, useSession } from '../../stores/session';

const roles = ['staff', 'merchant'] as const;

function WorkplaceRow({ estateId, role }: { estateId: string; role: (typeof roles)[number] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const estate = useLive(estateById(estateId)).data;
  const { duty } = standingIn(useAccess(), estateId);
  const selling = role === 'merchant';
  const entrance = useConsoleMenu(estateId).find(({ needs }) => (needs === 'merchant') === selling);
  if (!entrance) return null;

  return (
    <Row
      icon={selling ? 'storefront' : 'badge'}
      tone={selling ? 'warning' : 'accent'}
      title={t(`console.${role}`)}
      detail={[estate?.name, t(`console.roles.${selling || !duty ? 'merchant' : duty}`)]
        .filter(Boolean)
        .join(' · ')}
      onPress={() => {
        useSession.setState({ chosenWorkplaceId: estateId });
        navigation.dispatch(CommonActions.navigate(entrance.route));
      }}
    />
  );
}

/** The ways into the consoles, for those who have a role. */
export function Workplaces() {
  const { t } = useTranslation();
  const access = useAccess();
  const workplaces = roles.flatMap((role) =>
    estatesWithRole(access, role).map((estateId) => ({ role, estateId })),
  );
  if (workplaces.length === 0) return null;
  return (
    <>
      <SectionTitle>{t('home.work')}</SectionTitle>
      {workplaces.map((workplace) => (
        <WorkplaceRow key={workplace.role + workplace.estateId} {...workplace} />
      ))}
    </>
  );
}
