import { expect, jest, test } from '@jest/globals';
import { addNetworkStateListener } from 'expo-network';
import { mirrorOf, pruneMirror } from '../../src/services/live/mirror';
import { followNetwork } from '../../src/services/network';
import { setOnline } from '../../src/stores/connection';
import { useSession } from '../../src/stores/session';

const mockSwitches = [];
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));
jest.mock('firebase/firestore', () => ({
  getFirestore() {},
  disableNetwork: () => mockSwitches.push('off'),
  enableNetwork: () => mockSwitches.push('on'),
}));

test.each([
  ['a network that stays leaves Firestore alone', true, [true, true, true], []],
  ['a network that returns starts it once', true, [true, false, true, true], ['off', 'off', 'on']],
  ['a first network after an offline launch restarts it', false, [true, true], ['off', 'on']],
])('%s', (_, online, reports, expected) => {
  setOnline(online);
  followNetwork();
  const [report] = addNetworkStateListener.mock.lastCall;
  for (const isConnected of reports) report({ isConnected });
  expect(mockSwitches.splice(0)).toEqual(expected);
});

test('a full mirror loses its oldest copies', async () => {
  useSession.setState({ uid: 'reader' });
  const clock = jest.spyOn(Date, 'now');
  const days = [3, 1, 4, 2];
  for (const day of days) {
    clock.mockReturnValue(day);
    await mirrorOf(`room${day}`).write('话'.repeat(500_000));
  }
  clock.mockRestore();

  await pruneMirror();
  const left = await Promise.all(days.map((day) => mirrorOf(`room${day}`).read()));
  expect(left.flatMap((copy) => copy?.savedAt ?? [])).toEqual([3, 4]);
});
