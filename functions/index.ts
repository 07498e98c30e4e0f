import { createConnectors } from './connectors';
import { areas } from './src/areas';
import { createServer } from './src/server';
import { handToTrigger } from './src/shared/followUps';
import { secretNames, settingsFrom } from './src/shared/settings';

const setting = settingsFrom(process.env);

export const tongyuan = createServer(
  { areas, setting, gateways: createConnectors(setting), clock: Date.now, handOver: handToTrigger },
  secretNames,
);
