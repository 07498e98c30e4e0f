import type { Area } from '../shared/area';
import { serve } from '../shared/operations';
import { reverseSettlement, settle } from './desk';
import { issue } from './issue';
import { markOverdue } from './overdue';
import { payAll, payOne } from './pay';
import { deletePlan, savePlan } from './plans';
import { payQr, readQr } from './qr';
import { qrPage } from './qrPage';
import { remind } from './remind';
import { exportReport } from './reports';
import { advanceRun, voidRun } from './runs/advance';
import { resumeBillRuns, runFeePlans } from './runs/jobs';
import { sheetTemplate } from './runs/sheet';
import { previewRun, startRun } from './runs/start';
import { voidBill } from './void';

export const bills: Area = {
  name: 'bills',
  operations: serve('bills', {
    issue,
    void: voidBill,
    payOne,
    payAll,
    readQr,
    payQr,
    settle,
    reverseSettlement,
    remind,
    exportReport,
    savePlan,
    deletePlan,
    sheetTemplate,
    previewRun,
    startRun,
    advanceRun,
    voidRun,
  }),
  jobs: {
    markOverdue: { schedule: 'every day 00:00', run: markOverdue },
    runFeePlans: { schedule: 'every day 09:00', run: runFeePlans },
    resumeBillRuns: { schedule: 'every 1 minutes', run: resumeBillRuns },
  },
  routes: qrPage,
};
