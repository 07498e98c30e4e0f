import { accounts } from './accounts';
import { bills } from './bills';
import { files } from './files';
import { households } from './households';
import { payments } from './payments';
import type { Area } from './shared/area';
import { shop } from './shop';

export const areas: Area[] = [
  // In alphabetical order.
  accounts,
  bills,
  files,
  households,
  payments,
  shop,
];
