import { orderBy, where } from 'firebase/firestore';

export const startsWith = (field: string, start: string) => [
  where(field, '>=', start),
  where(field, '<', `${start}\uf8ff`),
  orderBy(field),
];
