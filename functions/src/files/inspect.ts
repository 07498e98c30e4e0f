import { refuse, Refusal } from '../../../domain/errors';
import { fileLimits } from '../../../domain/files';
import type { FileContent } from './store';

const pictureTypes = ['jpg', 'png', 'apng', 'webp', 'gif'];

/** Upright, no larger than a screen needs, and without EXIF, which sharp drops unless told not to. */
async function reencode(original: Buffer): Promise<FileContent> {
  const { default: sharp } = await import('sharp');
  const { width, height } = await sharp(original, { limitInputPixels: false }).metadata();
  if (width * height > fileLimits.pixels) refuse('pictureTooLarge');

  const shrink = (picture: Buffer, edge: number) =>
    sharp(picture, { autoOrient: true, failOn: 'error' })
      .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 82 })
      .toBuffer({ resolveWithObject: true });
  const { data: full, info } = await shrink(original, fileLimits.edge);
  const { data: thumbnail } = await shrink(full, fileLimits.thumbnailEdge);
  return { kind: 'picture', name: '', width: info.width, height: info.height, full, thumbnail };
}

/** Judges an upload by its bytes, whatever it claims to be. With a name, it may also be a PDF. */
export async function inspect(upload: Buffer, pdfName?: string): Promise<FileContent> {
  const { fileTypeFromBuffer } = await import('file-type');
  const type = (await fileTypeFromBuffer(upload))?.ext ?? '';
  const unfit = pdfName ? 'notAPictureOrPdf' : 'notAPicture';
  if (pdfName && type === 'pdf') {
    const name = pdfName.replace(/(\.pdf)?$/i, '.pdf');
    return { kind: 'pdf', name, width: 0, height: 0, full: upload };
  }
  if (!pictureTypes.includes(type)) refuse(unfit);
  return reencode(upload).catch((error: unknown) => {
    throw error instanceof Refusal ? error : new Refusal(unfit);
  });
}
