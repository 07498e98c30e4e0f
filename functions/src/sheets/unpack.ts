import { on } from 'node:events';
import { promisify } from 'node:util';
import type { Entry, Options, ZipFile } from 'yauzl';
import { refuse } from '../../../domain/errors';
import { sheetLimits } from '../../../domain/sheets';

const maxEntries = 2000;

/** A workbook's XML files by path. yauzl stops at an entry that outgrows the size it declares. */
export async function unpack(bytes: Uint8Array) {
  const { default: yauzl } = await import('yauzl');
  const zip = await promisify<Buffer, Options, ZipFile>(yauzl.fromBuffer)(Buffer.from(bytes), {});
  const listing = on(zip, 'entry', { close: ['end'] }) as AsyncIterable<[Entry]>;
  const entries: Entry[] = [];
  for await (const [entry] of listing) entries.push(entry);

  const size = entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0);
  if (size > sheetLimits.unpackedBytes || entries.length > maxEntries)
    refuse('sheetUnpacksTooLarge');

  const open = promisify<Entry, AsyncIterable<Buffer>>(zip.openReadStream.bind(zip));
  const parts = new Map<string, Buffer>();
  for (const entry of entries.filter(({ fileName }) => /^xl\/.*\.(xml|rels)$/.test(fileName))) {
    const part = Buffer.alloc(entry.uncompressedSize);
    let filled = 0;
    for await (const chunk of await open(entry)) filled += chunk.copy(part, filled);
    parts.set(entry.fileName, part);
  }
  return parts;
}
