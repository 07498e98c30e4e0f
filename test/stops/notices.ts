export default {
  Notices: { as: 'resident', path: '/notices' },
  Notice: {
    as: 'resident',
    path: async ({ first, householdId }) =>
      `/notices/${(await first('notices', { householdId })).id}`,
  },
  OfficeNotices: { as: 'clerk', path: '/office/notices' },
  OfficeNotice: {
    as: 'clerk',
    path: async ({ first }) =>
      `/office/notices/${(await first('notices', { kind: 'announcement', buildings: ['*'] })).id}`,
  },
  SendNotice: { as: 'clerk', path: '/office/new-notice' },
};
