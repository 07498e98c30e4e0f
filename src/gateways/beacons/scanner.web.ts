/** Browsers cannot scan for beacons. */
export const beaconScanner = undefined;
