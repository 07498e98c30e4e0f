export default {
  Chat: { as: 'resident', path: '/chat' },
  Room: { as: 'resident', path: ({ estateId }) => `/chat/building_${estateId}_3` },
  BlockedPeople: { as: 'resident', path: '/blocked-people' },
  ChatReports: { as: 'clerk', path: '/office/chat-reports' },
  ChatReport: {
    as: 'clerk',
    path: async ({ first }) => `/office/chat-reports/${(await first('reports')).id}`,
  },
};
