import { addNetworkStateListener } from 'expo-network';
import { disableNetwork, enableNetwork, getFirestore } from 'firebase/firestore';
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
