import { useState } from 'react';
import { Linking, View } from 'react-native';
import { formatYuan } from '../../domain/money';
import { exitLink, type Direction, type ParkingGate } from '../../domain/parking';
import { Button } from '../../src/components/Button';
import { Chips } from '../../src/components/forms/Chips';
import { TextBox } from '../../src/components/forms/TextBox';
import { Text } from '../../src/components/Text';
import { useAccess } from '../../src/stores/session';
import { demoPlates } from '../demo/plates';
import type { Display, Drive } from '../standins/barrier';
import { stack, steer } from './stack';
import { usePolled } from './usePolled';

const cars = [
  { label: 'resident', value: demoPlates.resident },
  { label: 'permit', value: demoPlates.neighbour },
  { label: 'visitor', value: demoPlates.visitor },
  { label: 'no plate', value: '' },
];

const times = [
  { label: 'now', value: 0 },
  { label: '100 min ago', value: 100 },
  { label: 'a day ago', value: 24 * 60 },
];

function BarrierDisplay({ gateId }: { gateId: string }) {
  const answer = usePolled<Display | null>(`/barrier/displays/${gateId}`)?.answer;
  if (!answer) return null;
  return (
    <Text variant="strong" tone={answer.lift ? 'good' : 'warning'}>
      {answer.lift ? 'Lift' : 'Do not lift'}: {answer.cause}
      {answer.dueFen ? ` ${formatYuan(answer.dueFen)}` : ''}
    </Text>
  );
}

export function CarTool() {
  const { estates } = useAccess();
  const gates = usePolled<ParkingGate[]>('/barrier/gates')?.filter(
    ({ estateId }) => estateId in estates,
  );
  const [chosenId, setChosenId] = useState('');
  const [plate, setPlate] = useState(demoPlates.resident);
  const [minutesAgo, setMinutesAgo] = useState(0);
  const gate = gates?.find(({ id }) => id === chosenId) ?? gates?.[0];
  if (!gates || !gate) return <Text tone="muted">Sign in to an estate that has a gate.</Text>;

  const { id: gateId, estateId } = gate;
  const drive = (direction: Direction) =>
    steer('/barrier/drive', { estateId, gateId, direction, plate, minutesAgo } satisfies Drive);
  const gateOptions = gates.map(({ id, name }) => ({ value: id, label: name }));

  return (
    <>
      {gates.length > 1 && (
        <Chips label="Gate" options={gateOptions} value={gateId} onChange={setChosenId} />
      )}
      <Chips label="Car" options={cars} value={plate} onChange={setPlate} />
      <TextBox label="What the camera reads" value={plate} onChangeText={setPlate} />
      <Chips label="When" options={times} value={minutesAgo} onChange={setMinutesAgo} />
      <View className="flex-row flex-wrap gap-2">
        <Button kind="soft" label="Drive in" onPress={() => drive('entry')} />
        <Button kind="soft" label="Drive out" onPress={() => drive('exit')} />
        <Button
          kind="soft"
          label="Scan the exit’s QR"
          onPress={() => Linking.openURL(exitLink(stack.serverUrl, gateId))}
        />
      </View>
      <BarrierDisplay gateId={gateId} />
    </>
  );
}
