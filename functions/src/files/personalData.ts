import { docsOf } from '../shared/documents';
import { deleteFiles, describeFile, files } from './store';

const ownedBy = (uid: string) => files.where('ownerId', '==', uid);

export const erase = (uid: string) => deleteFiles(ownedBy(uid));

export async function exportData(uid: string) {
  const served = docsOf(await ownedBy(uid).get()).filter(({ state }) => state === 'ready');
  return { files: served.map(describeFile) };
}
