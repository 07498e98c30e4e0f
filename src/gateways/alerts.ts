export interface Alert {
  id: string;
  at: number;
  title: string;
  body: string;
  /** The screen that a tap on it opens. */
  path: string;
}

export type OpenedAlert = Pick<Alert, 'id' | 'path'>;

/** Alerts that the phone shows by itself, with the app closed and no network. */
export interface AlertsGateway {
  /** Those that are waiting for their time, and those that are still showing. */
  ids(): Promise<string[]>;
  /** Replaces any that has the same id. */
  schedule(alert: Alert): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Returns the function that stops listening. */
  onOpened(callback: (alert: OpenedAlert) => void): () => void;
}
