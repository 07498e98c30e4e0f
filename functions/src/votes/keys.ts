import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';
import type { Choice } from '../../../domain/ballots';

const algorithm = 'aes-256-gcm';
const [nonceLength, authTagLength] = [12, 16];

/** What the server's secret does for one vote. Each vote and each use has a key of its own. */
export function keysFor(voteId: string, secret: string) {
  const keyFor = (use: string) => Buffer.from(hkdfSync('sha256', secret, voteId, use, 32));
  const [sealing, signing] = [keyFor('seal'), keyFor('sign')];

  return {
    /** Tells one secret from another, and gives neither away. */
    keyId: keyFor('identify').toString('hex', 0, 8),

    sign: (text: string) => createHmac('sha256', signing).update(text).digest('hex'),

    /** Always the same length, whatever the choice. */
    seal({ optionIndex, salt }: Choice) {
      const nonce = randomBytes(nonceLength);
      const cipher = createCipheriv(algorithm, sealing, nonce, { authTagLength });
      const body = [cipher.update(Buffer.of(optionIndex)), cipher.update(salt, 'hex')];
      return Buffer.concat([nonce, ...body, cipher.final(), cipher.getAuthTag()]).toString('hex');
    },

    /** Null for anything that `seal` did not make. */
    unseal(sealed: string): Choice | null {
      try {
        const bytes = Buffer.from(sealed, 'hex');
        if (bytes.toString('hex') !== sealed) return null;
        const nonce = bytes.subarray(0, nonceLength);
        const decipher = createDecipheriv(algorithm, sealing, nonce, { authTagLength });
        decipher.setAuthTag(bytes.subarray(-authTagLength));
        const body = decipher.update(bytes.subarray(nonceLength, -authTagLength));
        decipher.final();
        return { optionIndex: body.readUInt8(0), salt: body.toString('hex', 1) };
      } catch {
        return null;
      }
    },
  };
}
