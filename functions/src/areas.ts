import { accounts } from './accounts';
import { bills } from './bills';
import { households } from './households';
import { payments } from './payments';
import type { Area } from './shared/area';

export const areas: Area[] = [accounts, bills, households, payments];
