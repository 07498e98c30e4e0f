import { where } from 'firebase/firestore';
import { office, residents } from '../support/cast';
import { publishPosting } from '../support/postings';
import { describeRules, readableBy } from './table';

describeRules({
  postings: {
    allow: readableBy([...residents, ...office]),
    sample: async ({ estate, estateId }) => ({
      path: `postings/${await publishPosting(estate)}`,
      filters: [where('estateId', '==', estateId)],
    }),
  },
});
