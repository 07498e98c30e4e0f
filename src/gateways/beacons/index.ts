export interface BeaconReading {
  beaconId: string;
  rssi: number;
  at: number;
}

/** Why the phone cannot listen. */
export const obstacles = [
  'bluetoothDenied',
  'bluetoothOff',
  'locationDenied',
  'locationOff',
  'unsupported',
  'scanFailed',
] as const;
export type Obstacle = (typeof obstacles)[number];

export interface BeaconListener {
  onReading(reading: BeaconReading): void;
  /** Listening has ended, or could not begin. */
  onObstacle(obstacle: Obstacle): void;
}

export interface BeaconGateway {
  /** How this phone listens while the app is not on screen. */
  inBackground: 'steadily' | 'sparsely' | 'never';
  /** Shows the system's prompts. `listen` tells what came of them. */
  askPermission(): Promise<void>;
  /** Returns the function that stops listening. */
  listen(listener: BeaconListener): () => void;
}
