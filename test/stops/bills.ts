const ownBill = async ({ first, householdId }) =>
  (await first('bills', { householdId, status: 'unpaid' })).id;

export default {
  Bills: { as: 'resident', path: '/bills' },
  Bill: { as: 'resident', path: async (demo) => `/bills/${await ownBill(demo)}` },
  PayQr: { as: 'resident', path: '/payment-qr' },
  PayByQr: {
    as: 'resident',
    path: async ({ first, householdId }) =>
      `/pay/${(await first('households', { id: householdId })).payQrToken}`,
  },
  OfficeBills: { as: 'clerk', path: '/office/bills' },
  OfficeBill: { as: 'clerk', path: async (demo) => `/office/bills/${await ownBill(demo)}` },
  IssueBill: { as: 'clerk', path: '/office/new-bill' },
};
