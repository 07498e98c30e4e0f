import { secondMs } from '../../domain/dates';
import type { Door } from '../../domain/doors';
import { awayMarginDb, createApproachDetector } from '../../domain/proximity';
import type { BeaconReading } from '../gateways/beacons';
import { useDoorActivity } from '../stores/doors';
import type { Source } from './live/sources';
import { watch } from './live/watch';

const nearForMs = 4 * secondMs;

/** Matches readings to the user's doors. They go no further: only a request to open is sent. */
export function createApproachTracker() {
  const doorLists = new Map<string, Door[]>();
  const detectors = new Map<string, ReturnType<typeof createApproachDetector>>();
  let fading: ReturnType<typeof setTimeout> | undefined;

  function showNear({ name }: Door) {
    useDoorActivity.setState({ nearDoorName: name });
    clearTimeout(fading);
    fading = setTimeout(() => useDoorActivity.setState({ nearDoorName: null }), nearForMs);
  }

  return {
    /** Keeps these doors current, until the returned function is called. */
    follow(sources: Source<Door[]>[]) {
      const stops = sources.map((source) =>
        watch(source, ({ data }) => data && doorLists.set(source.key, data)),
      );
      return () => {
        stops.forEach((stop) => stop());
        doorLists.clear();
      };
    },

    /** The door to open, if this reading completes an approach to one. */
    hear({ beaconId, rssi, at }: BeaconReading): Door | null {
      const door = [...doorLists.values()].flat().find((each) => each.beaconId === beaconId);
      if (!door) return null;
      if (rssi < 0 && rssi > door.thresholdDbm - awayMarginDb) showNear(door);

      const key = `${door.id}:${door.thresholdDbm}`;
      const detect = detectors.get(key) ?? createApproachDetector(door.thresholdDbm);
      detectors.set(key, detect);
      return detect(rssi, at) ? door : null;
    },
  };
}
