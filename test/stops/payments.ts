const ownPayment = async ({ first, householdId }) =>
  (await first('payments', { householdId, purpose: 'bills' })).id;

export default {
  PaymentHistory: { as: 'resident', path: '/payments' },
  Payment: { as: 'resident', path: async (demo) => `/payments/${await ownPayment(demo)}` },
  OfficePayments: { as: 'manager', path: '/office/payments' },
  Reconciliation: { as: 'manager', path: '/office/reconciliation' },
  OfficePayment: {
    as: 'manager',
    path: async (demo) => `/office/payments/${await ownPayment(demo)}`,
  },
};
