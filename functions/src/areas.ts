import { accounts } from './accounts';
import { bills } from './bills';
import { files } from './files';
import { households } from './households';
import { parking } from './parking';
import { payments } from './payments';
import type { Area } from './shared/area';

export const areas: Area[] = [
  // In alphabetical order.
  accounts,
  bills,
  files,
  households,
  parking,
  payments,
];
