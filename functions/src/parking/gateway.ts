import type { Direction, WaitingCar } from '../../../domain/parking';
import type { SignedRequest } from '../gateways';

export interface BarrierReport {
  estateId: string;
  gateId: string;
  /** The same in every repeat of one sighting. */
  eventId: string;
  direction: Direction;
  plate: string | null;
  at: number;
  /** The car passed while the barrier was cut off from us. */
  backfill: boolean;
}

export interface BarrierAnswer {
  lift: boolean;
  cause: WaitingCar['cause'] | 'welcome' | 'full' | 'nothingDue' | 'permit' | 'recorded';
  dueFen: number;
}

/** The barrier is never called. It repeats a report while the car waits, and obeys the reply. */
export interface BarrierGateway {
  /** Refuses a report that the barrier did not sign just now. */
  readReport(request: SignedRequest): BarrierReport;
  reply(request: SignedRequest, answer: BarrierAnswer): SignedRequest;
}
