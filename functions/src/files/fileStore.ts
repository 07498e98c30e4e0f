import { deleteAll } from '../shared/bulk';
import { collectionOf, docsOf } from '../shared/documents';

/** Where files' bytes live. */
export interface FileStore {
  put(key: string, content: Buffer): Promise<void>;
  get(key: string): Promise<Buffer>;
  /** Removes whatever was stored of each. Without `bytes`, it is taken to be under a megabyte. */
  remove(contents: { key: string; bytes?: number }[]): Promise<void>;
}

// A document holds 1 MiB, its name and field names included.
const chunkBytes = 1_000_000;

const chunksOf = (key: string) => collectionOf<{ bytes: Buffer }>(`fileContents/${key}/chunks`);

const chunksFor = (key: string, bytes = chunkBytes) =>
  Array.from({ length: Math.ceil(bytes / chunkBytes) }, (_, index) =>
    chunksOf(key).doc(String(index).padStart(3, '0')),
  );

export const fileStore: FileStore = {
  async put(key, content) {
    const writes = chunksFor(key, content.length).map((chunk, index) =>
      chunk.set({ bytes: content.subarray(index * chunkBytes, (index + 1) * chunkBytes) }),
    );
    await Promise.all(writes);
  },

  get: async (key) => Buffer.concat(docsOf(await chunksOf(key).get()).map(({ bytes }) => bytes)),

  remove: (contents) => deleteAll(contents.flatMap(({ key, bytes }) => chunksFor(key, bytes))),
};
