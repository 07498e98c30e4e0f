import { useState } from 'react';
import type { Door } from '../../domain/doors';
import { Button } from '../../src/components/Button';
import { Chips } from '../../src/components/forms/Chips';
import { Select } from '../../src/components/forms/Select';
import { TextBox } from '../../src/components/forms/TextBox';
import { Text } from '../../src/components/Text';
import { obstacles } from '../../src/gateways/beacons';
import { doorOption } from '../../src/screens/doors/wording';
import { useAccess, useCurrentHome } from '../../src/stores/session';
import type { Controller } from '../standins/door';
import { useSimulatedRadio, walkUpTo } from './simulatedBeacons';
import { steer } from './stack';
import { usePolled } from './usePolled';

const states = ['online', 'offline', 'slow'].map((value) => ({ value, label: value }));
const radioStates = [null, ...obstacles].map((value) => ({
  value,
  label: `Phone: ${value ?? 'can listen'}`,
}));

function AtDoor({ door }: { door: Door & Controller }) {
  const { obstacle } = useSimulatedRadio();
  const [code, setCode] = useState('');
  const [display, setDisplay] = useState('');
  const { id, beaconId, state, openings } = door;

  async function scan() {
    const reply = await steer<object>(`/doors/${id}/scan`, { code });
    setDisplay(JSON.stringify(reply));
  }

  return (
    <>
      <Text variant="caption">Its controller has opened {Object.keys(openings).length} times.</Text>
      <Chips
        label="Controller"
        options={states}
        value={state}
        onChange={(value) => void steer(`/doors/${id}`, { state: value })}
      />
      <Select
        label="Phone"
        options={radioStates}
        value={obstacle}
        onChange={(value) => useSimulatedRadio.setState({ obstacle: value })}
      />
      <Button
        kind="soft"
        label={beaconId ? 'Walk up to it' : 'It has no beacon'}
        disabled={!beaconId}
        onPress={() => beaconId && walkUpTo(beaconId)}
      />
      <TextBox
        label="A pass’s link"
        placeholder="A pass’s link"
        value={code}
        onChangeText={setCode}
      />
      <Button kind="soft" label="Show it to the reader" onPress={scan} />
      {display ? <Text variant="caption">{display}</Text> : null}
    </>
  );
}

function EstateDoors({ estateId }: { estateId: string }) {
  const doors = usePolled<(Door & Controller)[]>(`/estates/${estateId}/doors`) ?? [];
  const [doorId, setDoorId] = useState('');
  const gate = doors.find(({ beaconId, buildings }) => beaconId && buildings.includes('*'));
  const door = doors.find(({ id }) => id === doorId) ?? gate ?? doors[0];
  if (!door) return <Text variant="caption">This estate has no doors.</Text>;
  return (
    <>
      <Select
        label="At the door"
        options={doors.map(doorOption)}
        value={door.id}
        onChange={setDoorId}
      />
      <AtDoor door={door} />
    </>
  );
}

export function DoorsTool() {
  const [workplaceId] = Object.keys(useAccess().estates);
  const estateId = useCurrentHome()?.estateId ?? workplaceId;
  if (!estateId) return <Text variant="caption">Sign in as someone of an estate.</Text>;
  return <EstateDoors key={estateId} estateId={estateId} />;
}
