export default {
  MyHousehold: { as: 'resident', path: '/me/household' },
  JoinEstate: { as: 'applicant', path: '/join' },
  Approvals: { as: 'clerk', path: '/office/approvals' },
  Households: { as: 'clerk', path: '/office/households' },
  Household: { as: 'clerk', path: ({ householdId }) => `/office/households/${householdId}` },
  EditRoster: {
    as: 'clerk',
    path: ({ householdId }) => `/office/households/${householdId}/roster`,
  },
  ImportRoster: { as: 'clerk', path: '/office/import-households' },
  Slips: { as: 'clerk', path: '/office/slips' },
  Team: { as: 'manager', path: '/office/team' },
  AuditLog: { as: 'manager', path: '/office/audit-log' },
  EstateSettings: { as: 'manager', path: '/office/settings' },
};
