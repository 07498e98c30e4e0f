import type { Room } from '../../domain/chat';
import type { Refusal } from '../../domain/errors';
import { createUserStore } from './persisted';

export interface Unsent {
  /** The id that the message will have, so sending it twice posts one. */
  id: string;
  room: Room;
  /** Which of the sender's buildings their card shows. */
  building: string;
  text: string;
  /** Its key is from `keepPicture`. */
  picture: { key: string; width: number; height: number } | null;
  writtenAt: number;
  refusal: Pick<Refusal, 'code' | 'values'> | null;
}

interface Outbox {
  /** Oldest first. */
  unsent: Unsent[];
  /** When the last minute's messages were written. */
  recent: number[];
}

export const useOutbox = createUserStore<Outbox>('outbox', { unsent: [], recent: [] });
