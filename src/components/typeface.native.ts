/** Built into the app in three weights by expo-font's config plugin. Chinese falls to the system's. */
export const typeface = { fontFamily: 'Inter' };
