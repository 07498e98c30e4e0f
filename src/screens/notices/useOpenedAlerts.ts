import { useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useGateways } from '../../context/gateways';
import type { OpenedAlert } from '../../gateways/alerts';
import { householdOfAlert } from '../../services/alerts';
import { useSession } from '../../stores/session';

/** Opens the bill or the vote of a tapped alert, as the household that it was set for. */
export function useOpenedAlerts() {
  const { alerts } = useGateways();
  const linkTo = useLinkTo();
  const open = useEffectEvent((alert: OpenedAlert) => {
    useSession.setState({ chosenHouseholdId: householdOfAlert(alert) });
    linkTo(alert.path);
  });
  useEffect(() => alerts?.onOpened((alert) => open(alert)), [alerts]);
}
