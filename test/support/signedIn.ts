import { local } from './stack';
import { signInWithCustomToken } from 'firebase/auth';
import { performAs } from '../../dev/perform';
import { privacyVersion } from '../../domain/accounts';
import { auth as admin } from '../../functions/src/shared/firebase';
import { stored } from './estate';
import { newClient } from './people';

/** A browser's storage as a sign-in leaves it, which saves each test a load of the app. */
export async function storageOf(phone) {
  const { uid } = await admin.getUserByPhoneNumber(phone);
  await performAs(uid)('accounts', 'refreshClaims', {});
  const { user } = await signInWithCustomToken(
    newClient().auth,
    await admin.createCustomToken(uid),
  );
  const items = {
    'firebase:authUser:stand-in:[DEFAULT]': user,
    'user:session': {
      version: 1,
      state: { uid, privacyVersion, access: await stored(`access/${uid}`) },
    },
  };
  const localStorage = Object.entries(items).map(([name, item]) => ({
    name,
    value: JSON.stringify(item),
  }));
  return { cookies: [], origins: [{ origin: local.appUrl, localStorage }] };
}
