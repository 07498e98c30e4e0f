import { FirebaseAuthError } from 'firebase-admin/auth';
import { refuse } from '../../../domain/errors';
import { auth } from '../shared/firebase';

/** A `catch` handler for one of Auth's errors. */
const on =
  <Result>(code: string, handle: () => Result) =>
  (error: unknown) => {
    if (error instanceof FirebaseAuthError && error.code === `auth/${code}`) return handle();
    throw error;
  };

/** Auth keeps numbers unique, which settles a race between two first sign-ins. */
export const identityOf = (phoneNumber: string) =>
  auth
    .getUserByPhoneNumber(phoneNumber)
    .catch(on('user-not-found', () => auth.createUser({ phoneNumber })))
    .catch(on('phone-number-already-exists', () => auth.getUserByPhoneNumber(phoneNumber)));

export const moveIdentity = (uid: string, phoneNumber: string) =>
  auth
    .updateUser(uid, { phoneNumber })
    .catch(on('phone-number-already-exists', () => refuse('phoneTaken')));

/** Frees the number, and ends every session's refresh token. */
export const deleteIdentity = (uid: string) =>
  auth.deleteUser(uid).catch(on('user-not-found', () => {}));
