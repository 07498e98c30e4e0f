export default {
  Notices: { as: 'resident', path: '/notices' },
  Notice: {
    as: 'resident',
    path: async ({ first, householdId }) =>
      `/notices/${(await first('notices', { householdId })).id}`,
  },
};
