import { start } from '../src/start';
import { backend } from './app/backend';
import { DevFrame } from './app/DevFrame';
import { gateways } from './app/gateways';

start({ ...backend, gateways, Frame: DevFrame });
