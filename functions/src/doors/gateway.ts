import type { SignedRequest } from '../gateways';

export interface DoorCommand {
  /** A controller obeys each id once. */
  commandId: string;
  doorId: string;
}

/** A QR that was held up to a door's reader. */
export interface ReaderScan {
  /** The same in every delivery of one scan. */
  scanId: string;
  doorId: string;
  code: string;
}

export interface DoorGateway {
  /** Whether it opened. Silence is a no, and by then the command has expired. */
  open(command: DoorCommand): Promise<boolean>;
  /** Those of the doors whose controllers answer. It opens nothing. */
  onlineAmong(doorIds: string[]): Promise<string[]>;
  /** Refuses a scan that the endpoint did not sign. */
  readScan(request: SignedRequest): ReaderScan;
}
