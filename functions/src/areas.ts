import { accounts } from './accounts';
import { bills } from './bills';
import { doors } from './doors';
import { files } from './files';
import { households } from './households';
import { payments } from './payments';
import type { Area } from './shared/area';

export const areas: Area[] = [
  // In alphabetical order.
  accounts,
  bills,
  doors,
  files,
  households,
  payments,
];
