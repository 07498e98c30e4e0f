import type { Area } from '../shared/area';
import { serve } from '../shared/operations';
import { approve, approveMatches, rosterMatches } from './approvals';
import { readAuditLog } from './auditLog';
import { finishDepartures } from './departures';
import { decline, leave, moveOut, removeMember } from './endings';
import { editEstate } from './estates';
import { housemates } from './housemates';
import { join } from './join';
import { erase, exportData } from './personalData';
import { add, renewInvite, rotatePayQr } from './register';
import { editRoster, rosterTemplate } from './roster';
import { importRoster, previewRoster } from './rosterImport';
import { inviteSlips, paymentSlips } from './slips';
import { appoint, dismiss, team } from './team';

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
    housemates,
    moveOut,
    rosterTemplate,
    previewRoster,
    importRoster,
    editRoster,
    rosterMatches,
    approveMatches,
    inviteSlips,
    paymentSlips,
    team,
    appoint,
    dismiss,
    editEstate,
    auditLog: readAuditLog,
  }),
  jobs: { finishDepartures: { schedule: 'every 5 minutes', run: finishDepartures } },
  erase,
  exportData,
};
