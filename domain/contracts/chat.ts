import { z } from 'zod';
import { muteHours, parseRoomId, reportReasons, type BlockedPerson } from '../chat';
import { id } from '../fields';
import { returns, type AreaContract } from './operation';

export type ChatRefusal =
  | 'muted'
  | 'notDelivered'
  | 'notANeighbour'
  | 'outboxFull'
  | 'tooLateToTakeBack'
  | 'tooManyBlocks'
  | 'tooManyMessages';

const message = z.object({ roomId: z.string().max(120).refine(parseRoomId), messageId: id });
const report = z.object({ estateId: id, reportId: id });

export const chat = {
  openDirect: {
    who: 'resident',
    input: z.object({ estateId: id, userId: id }),
    result: returns<{ roomId: string }>(),
  },
  takeBack: { who: 'signedIn', input: message },
  report: { who: 'signedIn', input: message.extend({ reason: z.enum(reportReasons) }) },
  blockedPeople: { who: 'signedIn', input: z.object({}), result: returns<BlockedPerson[]>() },
  hide: { who: 'office', input: report },
  dismiss: { who: 'office', input: report },
  mute: { who: 'office', input: report.extend({ hours: z.literal(muteHours) }) },
  unmute: { who: 'office', input: report },
} satisfies AreaContract;
