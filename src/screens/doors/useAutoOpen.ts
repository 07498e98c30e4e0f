import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { estatesWithRole } from '../../../domain/access';
import { useFeedback } from '../../context/feedback';
import { useGateways } from '../../context/gateways';
import type { BeaconReading, Obstacle } from '../../gateways/beacons';
import { i18n } from '../../i18n';
import { createApproachTracker } from '../../services/approaches';
import { myDoors } from '../../services/doors';
import { useIsOffline } from '../../stores/connection';
import { useDoorActivity, useDoorSettings } from '../../stores/doors';
import { useAccess } from '../../stores/session';
import { useOpenDoor } from './useOpenDoor';

/** Opens the doors of all the user's homes as they walk up, whichever screen is showing. */
export function useAutoOpen() {
  const { beacons } = useGateways();
  const { toast } = useFeedback();
  const navigation = useNavigation();
  const open = useOpenDoor();
  const offline = useIsOffline();
  const access = useAccess();
  const wanted = useDoorSettings((settings) => settings.autoOpen);
  const listening = wanted && estatesWithRole(access, 'resident').length > 0;
  // It outlasts the switch, so switching off and on does not get round the wait between openings.
  const [tracker] = useState(createApproachTracker);

  const onReading = useEffectEvent((reading: BeaconReading) => {
    // An app that a beacon has just woken has not reconnected yet, though the phone is online.
    if (offline && AppState.currentState === 'active') return;
    const door = tracker.hear(reading);
    if (door) void open(door, 'auto');
  });

  const onObstacle = useEffectEvent((obstacle: Obstacle) => {
    useDoorSettings.setState({ autoOpen: false, obstacle });
    const showWhy = () => navigation.navigate('Tabs', { screen: 'Door' }, { pop: true });
    toast(i18n.t('doors.auto.off'), { tone: 'bad', onPress: showWhy });
  });

  useEffect(() => {
    if (!listening) return;
    return tracker.follow(estatesWithRole(access, 'resident').map((id) => myDoors(access, id)));
  }, [listening, tracker, access]);

  useEffect(() => {
    if (!listening) return;
    return beacons?.listen({ onReading, onObstacle });
  }, [listening, beacons]);

  useEffect(() => () => useDoorActivity.setState(useDoorActivity.getInitialState()), []);
}
