import { z } from 'zod';
import { scannedCode } from '../../domain/contracts/doors';
import { secondMs } from '../../domain/dates';
import { isRefusal, refuse } from '../../domain/errors';
import { id } from '../../domain/fields';
import type { DoorGateway } from '../src/doors/gateway';
import type { Setting } from '../src/shared/settings';
import { askerFor, readMessage } from './endpoint';

// Someone is standing at the door, and has their answer within five seconds.
const timeoutMs = 3 * secondMs;
// A signature is good for five minutes, by when the visitor has gone.
const scanLifeMs = 30 * secondMs;

export const doorEndpoint = { url: 'DOOR_URL', secret: 'DOOR_SECRET', timeoutMs } as const;

const replies = {
  open: z.object({ outcome: z.enum(['opened', 'offline']) }),
  status: z.object({ onlineIds: z.array(id) }),
};
const scanned = z.object({ scanId: id, doorId: id, code: scannedCode, scannedAt: z.int() });

export function doorConnector(setting: Setting): DoorGateway {
  const ask = askerFor(setting, doorEndpoint);
  return {
    async open(command) {
      // It expires as we stop waiting, so no door opens after we have called it offline.
      const expiresAt = Date.now() + timeoutMs;
      try {
        const { outcome } = await ask('door.open', { ...command, expiresAt }, replies.open);
        return outcome === 'opened';
      } catch (error) {
        if (isRefusal(error, 'providerUnavailable')) return false;
        throw error;
      }
    },

    onlineAmong: async (doorIds) =>
      (await ask('door.status', { doorIds }, replies.status)).onlineIds,

    readScan(request) {
      const secret = setting('DOOR_SECRET');
      const { scannedAt, ...scan } = readMessage(secret, request, 'pass.scanned', scanned);
      if (Math.abs(Date.now() - scannedAt) > scanLifeMs)
        refuse('invalidInput', { field: 'data.scannedAt' });
      return scan;
    },
  };
}
