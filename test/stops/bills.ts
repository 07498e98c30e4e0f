const ownBill = async ({ first, householdId }) =>
  (await first('bills', { householdId, status: 'unpaid' })).id;

const ownReceipt = async ({ first, householdId }) =>
  (await first('settlements', { householdId })).id;
const monthlyPlan = async ({ first }) => (await first('feePlans', { cycle: 'monthly' })).id;

export default {
  Bills: { as: 'resident', path: '/bills' },
  Bill: { as: 'resident', path: async (demo) => `/bills/${await ownBill(demo)}` },
  PayQr: { as: 'resident', path: '/payment-qr' },
  PayByQr: {
    as: 'resident',
    path: async ({ first, householdId }) =>
      `/pay/${(await first('households', { id: householdId })).payQrToken}`,
  },
  Settlement: { as: 'resident', path: async (demo) => `/receipts/${await ownReceipt(demo)}` },
  OfficeBills: { as: 'clerk', path: '/office/bills' },
  OfficeBill: { as: 'clerk', path: async (demo) => `/office/bills/${await ownBill(demo)}` },
  PastBills: { as: 'clerk', path: ({ householdId }) => `/office/households/${householdId}/bills` },
  IssueBill: { as: 'clerk', path: '/office/new-bill' },
  Arrears: { as: 'clerk', path: '/office/arrears' },
  FrontDesk: { as: 'clerk', path: '/office/desk' },
  Desk: { as: 'clerk', path: ({ householdId }) => `/office/desk/${householdId}` },
  BillRuns: { as: 'clerk', path: '/office/fee-plans' },
  BillRun: {
    as: 'clerk',
    path: async ({ first }) => `/office/runs/${(await first('billRuns', { kind: 'plan' })).id}`,
  },
  FeePlan: {
    as: 'clerk',
    path: async (demo) => `/office/edit-fee-plan?planId=${await monthlyPlan(demo)}`,
  },
  RunPlan: { as: 'clerk', path: async (demo) => `/office/fee-plans/${await monthlyPlan(demo)}` },
  BillMany: { as: 'clerk', path: '/office/bill-many' },
  BillsFromSheet: { as: 'clerk', path: '/office/bills-from-sheet' },
  OfficeSettlement: {
    as: 'clerk',
    path: async (demo) => `/office/receipts/${await ownReceipt(demo)}`,
  },
};
