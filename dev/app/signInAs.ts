import { getAuth, signInWithCustomToken, signOut } from 'firebase/auth';
import { privacyVersion } from '../../domain/accounts';
import { useSession } from '../../src/stores/session';
import { steer } from './stack';

export async function signInAs(phone: string) {
  await signOut(getAuth());
  const token = await steer<string>(`/logins/${phone}`);
  await signInWithCustomToken(getAuth(), token);
  useSession.setState({ privacyVersion });
}
