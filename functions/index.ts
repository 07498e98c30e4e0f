import { createConnectors } from './connectors';
import { createServer } from './src/server';
import { secretNames, settingsFrom } from './src/shared/settings';

const setting = settingsFrom(process.env);

export const tongyuan = createServer({ setting, gateways: createConnectors(setting) }, secretNames);
