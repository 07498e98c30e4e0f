export default {
  Me: { as: 'resident', path: '/me' },
  Account: { as: 'resident', path: '/me/account' },
  ChangePhone: { as: 'resident', path: '/me/account/phone' },
  DeleteAccount: { as: 'resident', path: '/me/account/delete' },
  Privacy: { as: 'resident', path: '/privacy' },
};
