import { createServer } from '../../functions/src/server';
import { handToTrigger } from '../../functions/src/shared/followUps';
import { runtime } from '../runtime';
import { bareCall } from './bareCall';

export const tongyuan = { ...createServer({ ...runtime, handOver: handToTrigger }), bareCall };
