import { accounts } from './accounts';
import { bills } from './bills';
import { chat } from './chat';
import { doors } from './doors';
import { files } from './files';
import { households } from './households';
import { notices } from './notices';
import { parking } from './parking';
import { payments } from './payments';
import { postings } from './postings';
import type { Area } from './shared/area';
import { shop } from './shop';
import { tickets } from './tickets';
import { votes } from './votes';

export const areas: Area[] = [
  accounts,
  bills,
  chat,
  doors,
  files,
  households,
  notices,
  parking,
  payments,
  postings,
  shop,
  tickets,
  votes,
];
