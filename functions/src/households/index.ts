import type { Area } from '../shared/area';
import { serve } from '../shared/operations';
import { join } from './join';
import { approve, decline, leave, removeMember } from './memberships';
import { add, renewInvite, rotatePayQr } from './register';

export const households: Area = {
  name: 'households',
  operations: serve('households', {
    join,
    leave,
    add,
    renewInvite,
    rotatePayQr,
    approve,
    decline,
    removeMember,
  }),
};
