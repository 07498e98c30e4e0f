export default {
  Me: { as: 'resident', path: '/me' },
  Privacy: { as: 'resident', path: '/privacy' },
};
