/** Made-up cars, the same in both demo estates. */
export const demoPlates = {
  resident: '浙A5K218',
  partner: '浙AD30716',
  neighbour: '浙A77C09',
  applied: '苏E3M562',
  visitor: '沪B62H35',
  courier: '浙AF81204',
  debtor: '皖A90T47',
};
