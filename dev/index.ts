import { start } from '../src/start';
import { backend } from './app/backend';
import { DevFrame } from './app/DevFrame';
import { gateways } from './app/gateways';
import { signInAs } from './app/signInAs';

start({ ...backend, gateways, Frame: DevFrame });

// For browser tests, and for the console.
Object.assign(globalThis, { signInAs });
