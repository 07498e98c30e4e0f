import { keepThoseShown } from '../chat/pictures';
import type { Area } from '../shared/area';
import { erase, exportData } from './personalData';
import { routes } from './routes';
import { deleteFiles, files as entries } from './store';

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
  erase,
  exportData,
};
