import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Home } from '../../../domain/access';
import type { Membership } from '../../../domain/households';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ConfirmButton } from '../../components/modals/ConfirmButton';
import { Row } from '../../components/Row';
import { useLive } from '../../hooks/useLive';
import { formatAddress } from '../../i18n/format';
import { call } from '../../services/call';
import { estateById, myApplications } from '../../services/households';
import { useAccess, useCurrentHome, useSession, useUid } from '../../stores/session';

function HomeRow({ home, onChosen }: { home: Home; onChosen?: () => void }) {
  const { t } = useTranslation();
  const estate = useLive(estateById(home.estateId)).data;
  const current = useCurrentHome()?.householdId === home.householdId;
  const navigation = useNavigation();

  function choose() {
    useSession.setState({ chosenHouseholdId: home.householdId });
    onChosen?.();
  }

  return (
    <Row
      icon="home"
      tone={current ? 'accent' : 'muted'}
      title={formatAddress(home)}
      detail={[estate?.name, t(`households.relations.${home.relation}`)]
        .filter(Boolean)
        .join(' · ')}
      tag={current ? { label: t('households.current'), tone: 'accent' } : undefined}
      onPress={choose}
      trailing={
        <IconButton
          icon="group"
          label={t('households.own.open', { address: formatAddress(home) })}
          onPress={() => {
            choose();
            navigation.navigate('MyHousehold');
          }}
        />
      }
    />
  );
}

function ApplicationRow({ application }: { application: Membership }) {
  const { t } = useTranslation();
  return (
    <Row
      icon="hourglass-top"
      tone="warning"
      title={formatAddress(application)}
      detail={t('households.pending.title')}
      trailing={
        <ConfirmButton
          kind="soft"
          words={t('households.pending.withdraw', { returnObjects: true })}
          onConfirm={() => call('households', 'leave', { householdId: application.householdId })}
        />
      }
    />
  );
}

/** A person's households and applications: switch between them, or join another. */
export function MyHomes({ onDone }: { onDone?: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const homes = Object.values(useAccess().homes).sort((a, b) => a.since - b.since);
  const applications = useLive(myApplications(useUid())).data ?? [];

  function join() {
    onDone?.();
    navigation.navigate('JoinEstate');
  }

  return (
    <>
      {homes.map((home) => (
        <HomeRow key={home.householdId} home={home} onChosen={onDone} />
      ))}
      {applications.map((application) => (
        <ApplicationRow key={application.id} application={application} />
      ))}
      <Button
        kind="soft"
        icon="add"
        label={t(
          homes.length + applications.length ? 'households.joinAnother' : 'households.join.title',
        )}
        onPress={join}
      />
    </>
  );
}
