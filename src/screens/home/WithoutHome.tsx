import { useTranslation } from 'react-i18next';
import { estatesWithRole } from '../../../domain/access';
import { Button } from '../../components/Button';
import { Waiting } from '../../components/Loaded';
import { GradientPanel, SectionTitle } from '../../components/Panel';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useAccess } from '../../stores/session';
import { Workplaces } from '../console/Workplaces';
import { useMissingHome } from '../households/useMissingHome';
import { TileGrid } from './TileGrid';

/** Home for a newcomer, an applicant, or someone who only works at an estate. */
export function WithoutHome() {
  const { t } = useTranslation();
  const access = useAccess();
  const { live, missing } = useMissingHome();
  if (!missing) return <Waiting live={live} />;
  const { applied, icon, title, body, action, inBrief } = missing;
  const works =
    estatesWithRole(access, 'staff').length + estatesWithRole(access, 'merchant').length > 0;

  return (
    <>
      <Workplaces />
      {works && !applied ? (
        <>
          <SectionTitle>{t('households.membersOnly')}</SectionTitle>
          <Row
            icon={icon}
            title={t('home.liveHere')}
            detail={t('home.joinBody')}
            onPress={action?.onPress}
          />
        </>
      ) : (
        <GradientPanel tone="accent">
          <Text role="heading" aria-level={2} variant="headline" tone="white">
            {title}
          </Text>
          <Text tone="white">{applied ? body : t('home.joinBody')}</Text>
          {action && <Button kind="white" {...action} />}
        </GradientPanel>
      )}
      <TileGrid missing={inBrief} />
    </>
  );
}
