import { getAuth, signInWithCustomToken, signOut as endAuthSession } from 'firebase/auth';
import { serverTimestamp, updateDoc } from 'firebase/firestore';
import { privacyVersion, type User } from '../../domain/accounts';
import { currentLanguage } from '../i18n';
import { useSession } from '../stores/session';
import { docAt } from './backend';
import { call } from './call';
import { liveDoc } from './live/sources';

export const userById = (uid: string) => liveDoc<User>(`users/${uid}`, { mirrored: true });

export const sendCode = (phone: string) =>
  call('accounts', 'sendCode', { phone, language: currentLanguage() });

export async function signIn(phone: string, code: string) {
  const input = { phone, code, language: currentLanguage(), privacyVersion };
  const { token, newcomer } = await call('accounts', 'signIn', input);
  useSession.setState({ newcomer });
  await signInWithCustomToken(getAuth(), token);
}

export const signOut = () => endAuthSession(getAuth());

export const saveNickname = (uid: string, nickname: string) =>
  updateDoc(docAt(`users/${uid}`), { nickname });

/** Before sign-in the acceptance stays on the phone, and `signIn` carries it to the server. */
export async function acceptPrivacy() {
  const { uid } = useSession.getState();
  if (uid)
    await updateDoc(docAt(`users/${uid}`), {
      privacyVersion,
      privacyAcceptedAt: serverTimestamp(),
    });
  useSession.setState({ privacyVersion });
}
