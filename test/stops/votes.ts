const idOf = async ({ first }, status) => (await first('votes', { status })).id;

export default {
  Votes: { as: 'resident', path: '/votes' },
  Vote: { as: 'resident', path: async (demo) => `/votes/${await idOf(demo, 'open')}` },
  CheckBallot: {
    as: 'resident',
    path: async (demo) => `/votes/${await idOf(demo, 'closed')}/check`,
  },
  OfficeVotes: { as: 'clerk', path: '/office/votes' },
  OfficeVote: { as: 'clerk', path: async (demo) => `/office/votes/${await idOf(demo, 'draft')}` },
  VoteDraft: { as: 'clerk', path: '/office/vote-draft' },
};
