import type { Notice } from '../../domain/notices';

export interface PushGateway {
  /** Asks for the signed-in user's notices to be pushed to this phone. */
  register(): Promise<void>;
  /** Returns the function that stops listening. */
  onMessage(callback: (notice: Notice) => void): () => void;
}
