import type { RefusalCode } from '../../domain/errors';
import type { Language } from '../../domain/fields';
import { accounts } from './accounts';
import { alerts } from './alerts';
import { auditLog } from './auditLog';
import { barrier } from './barrier';
import { billRuns } from './billRuns';
import { bills } from './bills';
import { books } from './books';
import { carPark } from './carPark';
import { chat } from './chat';
import { common } from './common';
import { consoleStrings } from './console';
import { desk } from './desk';
import { doors } from './doors';
import { files } from './files';
import { home } from './home';
import { households } from './households';
import { merchants } from './merchants';
import { notices } from './notices';
import { parking } from './parking';
import { payments } from './payments';
import { postings } from './postings';
import { privacy } from './privacy';
import { roster } from './roster';
import { selling } from './selling';
import { sheets } from './sheets';
import { shop } from './shop';
import { slips } from './slips';
import { team } from './team';
import { tickets } from './tickets';
import { vehicles } from './vehicles';
import { votes } from './votes';

const areas = {
  accounts,
  alerts,
  auditLog,
  barrier,
  billRuns,
  bills,
  books,
  carPark,
  chat,
  common,
  console: consoleStrings,
  desk,
  doors,
  files,
  home,
  households,
  merchants,
  notices,
  parking,
  payments,
  postings,
  privacy,
  roster,
  selling,
  sheets,
  shop,
  slips,
  team,
  tickets,
  vehicles,
  votes,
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
