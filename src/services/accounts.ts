import { getAuth, signInWithCustomToken, signOut as endAuthSession } from 'firebase/auth';
import { serverTimestamp, updateDoc } from 'firebase/firestore';
import { privacyVersion, type User } from '../../domain/accounts';
import { currentLanguage } from '../i18n';
import { useSession } from '../stores/session';
import { docAt } from './backend';
import { call } from './call';
import { liveDoc } from './live/sources';
import { whileOnline } from './network';
import { createRequestIds } from './requestIds';

export const userById = (uid: string) => liveDoc<User>(`users/${uid}`, { mirrored: true });

export const sendCode = (phone: string) =>
  call('accounts', 'sendCode', { phone, language: currentLanguage() });

// A code works once, so only the request that used it up may try again after a lost answer.
const redeeming = createRequestIds();

export const signIn = (phone: string, code: string) =>
  redeeming(`${phone} ${code}`, async (requestId) => {
    const input = { phone, code, requestId, language: currentLanguage(), privacyVersion };
    const { token, newcomer } = await call('accounts', 'signIn', input);
    useSession.setState({ newcomer });
    await signInWithCustomToken(getAuth(), token);
  });

export const changePhone = (phone: string, code: string) =>
  redeeming(`${phone} ${code}`, (requestId) =>
    call('accounts', 'changePhone', { phone, code, requestId }),
  );

export const signOut = () => endAuthSession(getAuth());

export const saveNickname = (uid: string, nickname: string) =>
  whileOnline(updateDoc(docAt(`users/${uid}`), { nickname }));

/** Before sign-in the acceptance stays on the phone, and `signIn` carries it to the server. */
export async function acceptPrivacy() {
  const { uid } = useSession.getState();
  if (uid)
    await whileOnline(
      updateDoc(docAt(`users/${uid}`), {
        privacyVersion,
        privacyAcceptedAt: serverTimestamp(),
      }),
    );
  useSession.setState({ privacyVersion });
}
