import { fileLink } from '../../../domain/files';
import type { Area } from '../shared/area';
import { docsOf } from '../shared/documents';
import { routes } from './routes';
import { deleteFiles, files as entries } from './store';

const ownedBy = (uid: string) => entries.where('ownerId', '==', uid);

export const files: Area = {
  name: 'files',
  routes,
  jobs: {
    forgetFiles: {
      schedule: 'every 60 minutes',
      run: ({ now }) => deleteFiles(entries.where('forgetAt', '<=', now)),
    },
  },
  erase: (uid) => deleteFiles(ownedBy(uid)),
  async exportData(uid, { setting }) {
    const served = docsOf(await ownedBy(uid).get()).filter(({ state }) => state === 'ready');
    return {
      files: served.map(({ id, purpose }) => ({
        id,
        purpose,
        url: fileLink(setting('SERVER_URL'), id),
      })),
    };
  },
};
