const idOf = async ({ first }, category) => (await first('postings', { category })).id;

export default {
  Postings: { as: 'resident', path: '/postings' },
  Posting: { as: 'resident', path: async (demo) => `/postings/${await idOf(demo, 'decisions')}` },
  OfficePostings: { as: 'clerk', path: '/office/postings' },
  OfficePosting: {
    as: 'clerk',
    path: async (demo) => `/office/postings/${await idOf(demo, 'works')}`,
  },
  ComposePosting: { as: 'clerk', path: '/office/new-posting' },
};
