import '../support/port';
import { addressesFrom } from '../../dev/addresses';
import { local } from '../../dev/local';

// The mutants live in the test's process. So it serves the functions and the stand-ins itself, and
// their addresses must move before anything reads them.
const { ports, functionUrl, serverUrl, standInsUrl } = addressesFrom(
  local.host,
  local.ports.app + 10,
);
Object.assign(local, { functionUrl, serverUrl, standInsUrl });
Object.assign(local.ports, { functions: ports.functions, standIns: ports.standIns });
