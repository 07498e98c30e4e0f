import { useTranslation } from 'react-i18next';
import { Linking, Platform, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { GradientPanel } from '../../components/Panel';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useTargetClass } from '../../components/tones';
import { useGateways } from '../../context/gateways';
import { useLook } from '../../context/look';
import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../stores/connection';
import { useDoorActivity, useDoorSettings } from '../../stores/doors';

function AutoOpenSwitch({ on }: { on: boolean }) {
  const { t } = useTranslation();
  const { beacons } = useGateways();
  const { run, busy } = useAction(async () => {
    if (!on) await beacons?.askPermission();
    useDoorSettings.setState({ autoOpen: !on, obstacle: null });
  });
  return (
    <Tappable
      role="switch"
      aria-label={t('doors.auto.name')}
      aria-checked={on}
      aria-busy={busy}
      onPress={run}
      className={`items-end justify-center active:opacity-70 ${useTargetClass()}`}
    >
      <View
        className={`h-8 w-[52px] justify-center rounded-full border border-white px-[3px] ${on ? 'items-end bg-white' : 'items-start bg-veil'}`}
      >
        <View className={`h-6 w-6 rounded-full ${on ? 'bg-filled' : 'bg-white'}`} />
      </View>
    </Tappable>
  );
}

function Hearing() {
  const { t } = useTranslation();
  const offline = useIsOffline();
  const door = useDoorActivity((activity) => activity.nearDoorName);
  const heard = door ? t('doors.auto.near', { door }) : t('doors.auto.listening');
  return (
    <Text tone="white" aria-live="polite">
      {offline ? t('doors.auto.paused') : heard}
    </Text>
  );
}

/** The switch, with what this very phone will do and why it last stopped. */
export function AutoOpenPanel() {
  const { t } = useTranslation();
  const { largeText } = useLook();
  const { beacons } = useGateways();
  const { autoOpen, obstacle } = useDoorSettings();
  const explanation = autoOpen ? 'doors.auto.privacy' : 'doors.auto.offer';
  const fixedInSettings = obstacle === 'bluetoothDenied' || obstacle === 'locationDenied';

  return (
    <GradientPanel tone="accent">
      <View className="flex-row items-center gap-3">
        {!largeText && (
          <View className="h-11 w-11 items-center justify-center rounded-[14px] bg-veil">
            <Icon name={autoOpen ? 'bluetooth-searching' : 'bluetooth-disabled'} tone="white" />
          </View>
        )}
        <View className="flex-1">
          <Text role="heading" aria-level={2} variant="title" tone="white">
            {t(autoOpen ? 'doors.auto.on' : 'doors.auto.off')}
          </Text>
          {autoOpen && <Hearing />}
        </View>
        {beacons && <AutoOpenSwitch on={autoOpen} />}
      </View>
      {obstacle ? (
        <Text role="alert" variant="strong" tone="white">
          {t(`doors.auto.obstacles.${obstacle}`)}
        </Text>
      ) : (
        <Text tone="white">{t(beacons ? explanation : 'doors.auto.notInBrowser')}</Text>
      )}
      {autoOpen && beacons && (
        <Text variant="caption" tone="white">
          {t(`doors.auto.inBackground.${beacons.inBackground}`)}
        </Text>
      )}
      {fixedInSettings && Platform.OS !== 'web' && (
        <Button
          kind="white"
          label={t('doors.auto.openSettings')}
          onPress={() => Linking.openSettings()}
        />
      )}
    </GradientPanel>
  );
}
