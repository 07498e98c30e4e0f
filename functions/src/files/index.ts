import { keepThoseShown } from '../chat/pictures';
import type { Area } from '../shared/area';
import { docsOf } from '../shared/documents';
import { routes } from './routes';
import { deleteFiles, describeFile, files as entries } from './store';

const ownedBy = (uid: string) => entries.where('ownerId', '==', uid);

export const files: Area = {
  name: 'files',
  routes,
  jobs: {
    forgetFiles: {
      schedule: 'every 60 minutes',
      run: ({ now }) =>
        deleteFiles(entries.where('forgetAt', '<=', now), (due) =>
          keepThoseShown(due.filter(({ purpose }) => purpose === 'chat').map(({ id }) => id)),
        ),
    },
  },
  erase: (uid) => deleteFiles(ownedBy(uid)),
  async exportData(uid) {
    const served = docsOf(await ownedBy(uid).get()).filter(({ state }) => state === 'ready');
    return { files: served.map(describeFile) };
  },
};
