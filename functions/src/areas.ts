import { accounts } from './accounts';
import { bills } from './bills';
import { doors } from './doors';
import { files } from './files';
import { households } from './households';
import { notices } from './notices';
import { parking } from './parking';
import { payments } from './payments';
import { postings } from './postings';
import type { Area } from './shared/area';
import { votes } from './votes';
import { shop } from './shop';

export const areas: Area[] = [
  // In alphabetical order.
  accounts,
  bills,
  doors,
  files,
  households,
  notices,
  parking,
  payments,
  postings,
  votes,
  shop,
];
