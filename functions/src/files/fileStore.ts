import { collectionOf, docsOf } from '../shared/documents';

/** Where files' bytes live. */
export interface FileStore {
  put(key: string, content: Buffer): Promise<void>;
  get(key: string): Promise<Buffer>;
  remove(key: string): Promise<void>;
}

// A document holds 1 MiB, its name and field names included.
const chunkBytes = 1_000_000;

const chunksOf = (key: string) => collectionOf<{ bytes: Buffer }>(`fileContents/${key}/chunks`);

export const fileStore: FileStore = {
  async put(key, content) {
    const writes = Array.from({ length: Math.ceil(content.length / chunkBytes) }, (_, index) =>
      chunksOf(key)
        .doc(String(index).padStart(3, '0'))
        .set({ bytes: content.subarray(index * chunkBytes, (index + 1) * chunkBytes) }),
    );
    await Promise.all(writes);
  },

  get: async (key) => Buffer.concat(docsOf(await chunksOf(key).get()).map(({ bytes }) => bytes)),

  async remove(key) {
    await Promise.all((await chunksOf(key).listDocuments()).map((chunk) => chunk.delete()));
  },
};
