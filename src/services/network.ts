import { addNetworkStateListener } from 'expo-network';
import { disableNetwork, enableNetwork, getFirestore } from 'firebase/firestore';
import { Refusal } from '../../domain/errors';
import { useConnection } from '../stores/connection';

/** On a phone Firestore cannot see the network change, and would wait out its back-off. */
export function followNetwork() {
  let wasConnected: boolean | undefined;
  addNetworkStateListener(({ isConnected }) => {
    // Android also reports each change of signal strength.
    if (isConnected === wasConnected) return;
    const cutOff = wasConnected === false || useConnection.getState().offlineSince !== null;
    wasConnected = isConnected;
    if (isConnected && !cutOff) return;
    // Enabled while its streams still run, Firestore opens a second set beside them.
    void disableNetwork(getFirestore());
    if (isConnected) void enableNetwork(getFirestore());
  });
}

/**
 * Waits for a direct write, or refuses once the network is gone. Firestore itself would wait for
 * ever, and forget the write if the app were closed. It may still arrive, so it must bear a repeat.
 */
export function whileOnline(write: Promise<void>) {
  return new Promise<void>((resolve, reject) => {
    function check() {
      if (useConnection.getState().offlineSince !== null) reject(new Refusal('unreachable'));
    }
    write.then(resolve, reject).finally(useConnection.subscribe(check));
    check();
  });
}
