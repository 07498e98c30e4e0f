import { createServer } from '../../functions/src/server';
import { runtime } from '../runtime';
import { bareCall } from './bareCall';

export const tongyuan = { ...createServer(runtime), bareCall };
