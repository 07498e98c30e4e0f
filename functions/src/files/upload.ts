import { z } from 'zod';
import { estatesWithRole, type EstateRole } from '../../../domain/access';
import { dayMs, hourMs } from '../../../domain/dates';
import { refuse } from '../../../domain/errors';
import { freshId } from '../../../domain/fields';
import { fileLimits, uploadPurposes, type UploadPurpose } from '../../../domain/files';
import { accessOf } from '../accounts/store';
import { spendAllowance } from '../shared/allowances';
import { inspect } from './inspect';
import { storeFile } from './store';

export const uploadFields = z.object({
  uploadId: freshId,
  purpose: z.enum(uploadPurposes),
  name: z.string().default(''),
});

const uploaders: Record<UploadPurpose, EstateRole[] | 'anyone'> = {
  avatar: 'anyone',
  chat: ['resident'],
  posting: ['office'],
  product: ['merchant'],
  ticket: ['resident', 'office'],
};

const uploadsPerPerson = [
  { max: 300, perMs: hourMs },
  { max: 600, perMs: dayMs },
];

// Long enough for a draft that is finished next week.
const unattachedLifeMs = 14 * dayMs;

export async function takeUpload(
  uid: string,
  { uploadId, purpose, name }: z.output<typeof uploadFields>,
  bytes: Buffer,
  now: number,
) {
  const access = (await accessOf(uid).get()).data() ?? refuse('signedOut');
  const roles = uploaders[purpose];
  if (roles !== 'anyone' && !roles.some((role) => estatesWithRole(access, role).length > 0)) {
    refuse('notAllowed');
  }
  await spendAllowance(`upload-${uid}`, uploadsPerPerson, now);

  const shortName = [...name].slice(0, fileLimits.name).join('') || 'document';
  const content = await inspect(bytes, purpose === 'posting' ? shortName : undefined);
  const forgetAt = now + unattachedLifeMs;
  return storeFile(`${uid} ${purpose} ${uploadId}`, content, { ownerId: uid, purpose, forgetAt });
}
