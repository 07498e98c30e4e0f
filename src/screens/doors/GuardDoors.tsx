import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Door } from '../../../domain/doors';
import { Button } from '../../components/Button';
import { OptionSheet } from '../../components/modals/OptionSheet';
import { GradientPanel } from '../../components/Panel';
import { Row } from '../../components/Row';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useDoorSettings } from '../../stores/doors';
import { CallerSheet } from './CallerSheet';
import { ScanPassSheet } from './ScanPassSheet';
import { useControllers } from './useControllers';
import { doorOption, noDoorsMessage } from './wording';

/** The door that a guard works, which the phone remembers, with the two ways to open it. */
export function GuardDoors({ doors }: { doors: Door[] }) {
  const { t } = useTranslation();
  const { tagOf } = useControllers();
  const postId = useDoorSettings((settings) => settings.postId);
  const [sheet, setSheet] = useState<'post' | 'scan' | 'caller' | null>(null);
  const close = () => setSheet(null);
  const door = doors.find(({ id }) => id === postId) ?? doors[0];
  if (!door) {
    const { icon, title, body } = noDoorsMessage();
    return <Row icon={icon} tone="muted" title={title} detail={body} />;
  }

  return (
    <>
      <GradientPanel tone="accent">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text role="heading" aria-level={2} variant="headline" tone="white" className="shrink">
            {door.name}
          </Text>
          <Tag {...tagOf(door)} />
        </View>
        <View className="flex-row flex-wrap gap-3">
          <Button
            kind="white"
            needsNetwork
            icon="qr-code-scanner"
            className="grow basis-56"
            label={t('doors.guard.scan')}
            onPress={() => setSheet('scan')}
          />
          <Button
            kind="veil"
            needsNetwork
            icon="meeting-room"
            className="grow basis-56"
            label={t('doors.guard.open')}
            onPress={() => setSheet('caller')}
          />
        </View>
      </GradientPanel>
      {doors.length > 1 && (
        <Row
          icon="swap-horiz"
          title={t('doors.guard.otherDoor')}
          onPress={() => setSheet('post')}
        />
      )}
      {sheet === 'scan' && <ScanPassSheet door={door} onClose={close} />}
      {sheet === 'caller' && <CallerSheet door={door} onClose={close} />}
      {sheet === 'post' && (
        <OptionSheet
          title={t('doors.guard.otherDoor')}
          options={doors.map(doorOption)}
          chosen={door.id}
          onChoose={(id) => useDoorSettings.setState({ postId: id })}
          onClose={close}
        />
      )}
    </>
  );
}
