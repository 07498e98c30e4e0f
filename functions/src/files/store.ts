import { hash } from 'node:crypto';
import type { Query } from 'firebase-admin/firestore';
import { refuse } from '../../../domain/errors';
import type { FileSize, StoredFile, UploadPurpose } from '../../../domain/files';
import { deleteAll } from '../shared/bulk';
import { retryOnConflict } from '../shared/conflicts';
import { collectionOf, pagesOf } from '../shared/documents';
import { idFrom } from '../shared/ids';
import { fileStore } from './fileStore';

export interface FileEntry extends StoredFile {
  /** Null for a file that stays for good, which nobody can withdraw. */
  ownerId: string | null;
  purpose: UploadPurpose | 'record';
  state: 'arriving' | 'ready' | 'withdrawn';
  /** When it is deleted. Null while something shows it. */
  forgetAt: number | null;
}

export interface FileContent extends Omit<StoredFile, 'id' | 'bytes'> {
  full: Buffer;
  thumbnail?: Buffer;
}

export const files = collectionOf<FileEntry>('files');

export const describeFile = ({ id, kind, name, bytes, width, height }: StoredFile): StoredFile => ({
  id,
  kind,
  name,
  bytes,
  width,
  height,
});

/**
 * Stores a file under an id that follows from `seed` and its bytes. So a repeat stores nothing
 * twice, and nothing can change what an id shows.
 */
export function storeFile(
  seed: string,
  { full, thumbnail, ...described }: FileContent,
  keeping: Pick<FileEntry, 'ownerId' | 'purpose' | 'forgetAt'>,
) {
  const file = { ...described, id: idFrom(seed, hash('sha256', full)), bytes: full.length };
  const ref = files.doc(file.id);
  return retryOnConflict(async (): Promise<StoredFile> => {
    const state = (await ref.get()).data()?.state;
    if (state === 'withdrawn') refuse('fileGone');
    if (state === 'ready') return file;
    // The entry comes first, so that the bytes of an upload that is cut off can be found.
    if (!state) await ref.create({ ...file, ...keeping, state: 'arriving' });
    await Promise.all([
      fileStore.put(`${file.id}-full`, full),
      thumbnail && fileStore.put(`${file.id}-thumbnail`, thumbnail),
    ]);
    await ref.update({ state: 'ready' });
    return file;
  });
}

export async function readFile(id: string, size: FileSize = 'full') {
  const [entry, content] = await Promise.all([files.doc(id).get(), fileStore.get(`${id}-${size}`)]);
  const file = entry.data();
  return file?.state === 'ready' && content.length > 0 ? { file, content } : refuse('notFound');
}

/** `spare` gives the ids of those of a page that are to stay. */
export async function deleteFiles(
  query: Query<FileEntry, FileEntry>,
  spare?: (entries: FileEntry[]) => Promise<string[]>,
) {
  for await (const page of pagesOf(query, 200)) {
    const spared = new Set(await spare?.(page.map((entry) => entry.data())));
    const doomed = page.filter(({ id }) => !spared.has(id));
    await fileStore.remove(
      doomed.flatMap((entry) => [
        { key: `${entry.id}-full`, bytes: entry.data().bytes },
        { key: `${entry.id}-thumbnail` },
      ]),
    );
    // Entries go last, so that the bytes of a deletion that is cut off can still be found.
    await deleteAll(doomed.map(({ ref }) => ref));
  }
}
