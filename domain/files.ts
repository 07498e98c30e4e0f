import { z } from 'zod';
import { because } from './errors';

export const megabyte = 1024 * 1024;

export const fileLimits = {
  bytes: 10 * megabyte,
  /** Just above a 50-megapixel camera. A picture is refused by its header, before it is decoded. */
  pixels: 52_000_000,
  /** The longer side of a stored picture, and of its thumbnail. */
  edge: 2048,
  thumbnailEdge: 480,
  name: 120,
};

/** What a file was uploaded for. It can be attached to nothing else. */
export const uploadPurposes = ['avatar', 'chat', 'posting', 'product', 'ticket'] as const;
export type UploadPurpose = (typeof uploadPurposes)[number];

export const fileTypes = {
  picture: 'image/jpeg',
  pdf: 'application/pdf',
  record: 'application/json',
};
export type FileKind = keyof typeof fileTypes;
export type FileSize = 'full' | 'thumbnail';

/** What a document keeps of an attachment. Its id is also its unguessable address. */
export interface StoredFile {
  id: string;
  kind: FileKind;
  /** Empty for a picture, whose name on the phone is nobody's business. */
  name: string;
  bytes: number;
  /** Zero for anything but a picture. */
  width: number;
  height: number;
}

export type FileRefusal =
  | 'fileTooLarge'
  | 'pictureTooLarge'
  | 'notAPicture'
  | 'notAPictureOrPdf'
  | 'fileGone'
  | 'tooManyFiles'
  | 'stillUploading';

export const fileId = z.string().regex(/^[0-9a-f]{32}$/, because('fileGone'));

export const fileIds = (max: number) =>
  z
    .array(fileId)
    .max(max, because('tooManyFiles'))
    .transform((ids) => [...new Set(ids)]);

export const fileLink = (serverUrl: string, id: string, size: FileSize = 'full') =>
  `${serverUrl}/files/${id}/${size}`;
