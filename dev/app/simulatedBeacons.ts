import { create } from 'zustand';
import type { BeaconGateway, BeaconListener, Obstacle } from '../../src/gateways/beacons';
import { beaconScanner } from '../../src/gateways/beacons/scanner';

/** What the simulated phone says when the app wants to listen. */
export const useSimulatedRadio = create<{ obstacle: Obstacle | null }>(() => ({ obstacle: null }));

const listeners = new Set<BeaconListener>();
// A browser has none. A phone's development build hears real beacons beside the simulated ones.
const realScanner: BeaconGateway | undefined = beaconScanner;

function obstruct() {
  const { obstacle } = useSimulatedRadio.getState();
  if (obstacle) listeners.forEach((listener) => listener.onObstacle(obstacle));
}
useSimulatedRadio.subscribe(obstruct);

export const simulatedBeacons: BeaconGateway = {
  inBackground: realScanner?.inBackground ?? 'never',
  askPermission: async () => realScanner?.askPermission(),
  listen(listener) {
    const stopScanner = realScanner?.listen({
      onReading: listener.onReading,
      // A phone simulator has no Bluetooth, and can still be walked up to a door.
      onObstacle: (obstacle) => obstacle !== 'unsupported' && listener.onObstacle(obstacle),
    });
    listeners.add(listener);
    obstruct();
    return () => {
      stopScanner?.();
      listeners.delete(listener);
    };
  },
};

const readingGapMs = 100;
// Up to the door, a moment at it, and well away again.
const walk = [-84, -78, -72, -66, -60, ...Array<number>(10).fill(-52), -64, -76].concat(
  Array<number>(32).fill(-88),
);

export async function walkUpTo(beaconId: string) {
  for (const rssi of walk) {
    listeners.forEach((listener) => listener.onReading({ beaconId, rssi, at: Date.now() }));
    await new Promise((resolve) => setTimeout(resolve, readingGapMs));
  }
}

// For browser tests, and for the console.
Object.assign(globalThis, { walkUpTo, simulatedRadio: useSimulatedRadio });
