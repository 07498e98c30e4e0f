import { expect } from 'vitest';
import { stringsIn } from '../../src/i18n/strings';

// The type check holds the Chinese strings to the same keys.
const strings = stringsIn('en');
// The log shows an address as one detail, a user by name, and no other id.
const needsLabel = (key) => !/^(building|unit)$|Id$/.test(key);

/** Fails unless the audit log has words for an entry's action and for each of its details. */
export function expectWordsFor({ action, details }) {
  const [area, operation] = action.split('.');
  expect(strings[area].audit?.[operation], `the string ${area}.audit.${operation}`).toBeTruthy();
  for (const key of Object.keys(details).filter(needsLabel))
    expect(strings.auditLog.labels[key], `the string auditLog.labels.${key}`).toBeTruthy();
}
