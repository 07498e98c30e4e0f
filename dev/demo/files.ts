import '../local';
import sharp from 'sharp';
import type { UploadPurpose } from '../../domain/files';
import { takeUpload } from '../../functions/src/files/upload';
import { randomId } from '../../functions/src/shared/ids';

/** Stores a file as an upload by this person would. */
export const uploadAs = (uid: string, purpose: UploadPurpose, bytes: Buffer, name = '') =>
  takeUpload(uid, { uploadId: randomId(), purpose, name }, bytes, Date.now());

/** The demo's pictures are drawn in code, on a square of 100 by 100. */
export const draw = (shapes: string, side = 720) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${side}" height="${side}">${shapes}</svg>`,
    ),
  )
    .png()
    .toBuffer();
