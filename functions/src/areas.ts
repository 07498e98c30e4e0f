import { accounts } from './accounts';
import { bills } from './bills';
import { chat } from './chat';
import { files } from './files';
import { households } from './households';
import { payments } from './payments';
import type { Area } from './shared/area';
import { tickets } from './tickets';

export const areas: Area[] = [
  // In alphabetical order.
  accounts,
  bills,
  chat,
  files,
  households,
  payments,
  tickets,
];
