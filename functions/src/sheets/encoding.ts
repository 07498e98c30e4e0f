import { isUtf8 } from 'node:buffer';
import { sheetLimits } from '../../../domain/sheets';
import { decodeShort } from './shortText';
import { textIn } from './textIn';

const includeEncodings = 'utf-8 utf-8-sig utf-16 utf-16-le utf-16-be gb18030 big5 cp1252'.split(
  ' ',
);
// About twenty different Chinese characters.
const bytesEnoughToDetect = 40;

const hasFewLegacyCharacters = (bytes: Uint8Array) =>
  !isUtf8(bytes) &&
  !bytes.includes(0) &&
  new Set(bytes.filter((byte) => byte > 0x7f)).size < bytesEnoughToDetect;

/** A text file's text, in whichever encoding it was saved. */
export async function decode(file: Uint8Array) {
  // Old exports end with Ctrl-Z.
  const bytes = file.at(-1) === 0x1a ? file.subarray(0, -1) : file;
  if (hasFewLegacyCharacters(bytes)) return decodeShort(bytes);

  const { chardet } = await import('jschardet');
  const { encoding } = chardet.detect(bytes, { includeEncodings, maxBytes: sheetLimits.bytes });
  // TextDecoder spells these otherwise, and takes plain UTF-16 for little-endian.
  const label = bytes[0] === 0xfe ? 'utf-16be' : encoding?.replace(/-sig$|-(?=[lb]e$)/i, '');
  return textIn(label ?? 'gb18030', bytes, { fatal: true });
}
