import type { RefusalCode } from '../../domain/errors';
import type { Language } from '../../domain/fields';
import { accounts } from './accounts';
import { bills } from './bills';
import { chat } from './chat';
import { common } from './common';
import { consoleStrings } from './console';
import { files } from './files';
import { home } from './home';
import { households } from './households';
import { notices } from './notices';
import { payments } from './payments';
import { privacy } from './privacy';
import { tickets } from './tickets';

const areas = {
  accounts,
  bills,
  chat,
  common,
  console: consoleStrings,
  files,
  home,
  households,
  notices,
  payments,
  privacy,
  tickets,
};

type English = { [Name in keyof typeof areas]: (typeof areas)[Name]['en'] };
type WordedIn<Area> = Area extends { refusals: infer Refusals } ? keyof Refusals : never;

/** Each area's `refusals` are also gathered in one place. A code without words fails `refusalText`. */
export type Strings = English & {
  refusals: Record<WordedIn<English[keyof English]> & RefusalCode, string>;
};

export function stringsIn(language: Language) {
  const entries = Object.entries(areas).map(([name, area]) => [name, area[language]] as const);
  const refusals = entries.flatMap(([, area]) =>
    'refusals' in area ? Object.entries(area.refusals) : [],
  );
  return { ...Object.fromEntries(entries), refusals: Object.fromEntries(refusals) };
}
