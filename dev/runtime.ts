import { createConnectors } from '../functions/connectors';
import { areas } from '../functions/src/areas';
import type { Runtime } from '../functions/src/shared/area';
import { settingsFrom } from '../functions/src/shared/settings';
import { localSettings } from './settings';

const setting = settingsFrom(localSettings);

/** The production connectors, talking to the stand-ins. */
export const runtime: Runtime = {
  areas,
  setting,
  gateways: createConnectors(setting),
  clock: Date.now,
  // In place, so that the demo and the tests see it through on their own clock.
  handOver: ({ run }, subjectId, context) => run(subjectId, context),
};
