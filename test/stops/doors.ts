export default {
  Door: { as: 'resident', path: '/door' },
  DoorHistory: { as: 'resident', path: '/door/history' },
  NewPass: { as: 'resident', path: '/door/new-pass' },
  Pass: {
    as: 'resident',
    path: async ({ first, householdId }) =>
      `/door/passes/${(await first('passes', { householdId })).id}`,
  },
  Guard: { as: 'guard', path: '/office/gate' },
  OfficeDoors: { as: 'clerk', path: '/office/doors' },
  EditDoor: {
    as: 'clerk',
    path: async ({ first }) => `/office/door?doorId=${(await first('doors')).id}`,
  },
  DoorEvents: { as: 'clerk', path: '/office/door-events' },
};
