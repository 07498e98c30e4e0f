/** Firestore's limit for an `in` filter. */
export const mostValuesInAFilter = 30;
