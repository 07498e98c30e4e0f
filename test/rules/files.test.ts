import { storedPicture } from '../support/files';
import { describeRules } from './table';

const idOf = async ({ member }) => (await storedPicture(member, 'chat')).id;

describeRules({
  files: { allow: {}, sample: async (cast) => ({ path: `files/${await idOf(cast)}` }) },
  'chunks of files': {
    allow: {},
    sample: async (cast) => ({
      path: `fileContents/${await idOf(cast)}-full/chunks/000`,
      create: { bytes: '' },
      update: { bytes: '' },
    }),
  },
});
