import { create } from 'zustand';
import { secondMs } from '../../domain/dates';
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
const farOffMs = 10 * secondMs;
// Up to the door, a moment at it, and through.
const walk = [-84, -78, -72, -66, -60, ...Array<number>(10).fill(-52), -64, -76, -84];

export async function walkUpTo(beaconId: string) {
  const hear = (rssi: number, agoMs = 0) =>
    listeners.forEach((listener) => listener.onReading({ beaconId, rssi, at: Date.now() - agoMs }));
  // Each walk comes from far off. That part is dated back, so that nobody has to wait for it.
  for (let agoMs = farOffMs; agoMs > 0; agoMs -= readingGapMs) hear(-88, agoMs);
  for (const rssi of walk) {
    hear(rssi);
    await new Promise((resolve) => setTimeout(resolve, readingGapMs));
  }
}

// For browser tests, and for the console.
Object.assign(globalThis, { walkUpTo, simulatedRadio: useSimulatedRadio });
