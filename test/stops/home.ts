export default {
  Home: { as: 'resident', path: '/' },
  Scan: { as: 'resident', path: '/scan' },
  Console: { as: 'manager', path: '/office' },
};
