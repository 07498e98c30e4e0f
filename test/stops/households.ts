export default {
  JoinEstate: { as: 'applicant', path: '/join' },
  Approvals: { as: 'clerk', path: '/office/approvals' },
  Households: { as: 'clerk', path: '/office/households' },
  Household: { as: 'clerk', path: ({ householdId }) => `/office/households/${householdId}` },
};
