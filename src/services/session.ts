import { getAuth, onAuthStateChanged, signOut, type User } from 'firebase/auth';
import { onSnapshot } from 'firebase/firestore';
import { claimsMatch, claimsOf, hasLostAccess, type Access } from '../../domain/access';
import { secondMs } from '../../domain/dates';
import { setOnline } from '../stores/connection';
import { forgetUser, storesRestored } from '../stores/persisted';
import { useSession } from '../stores/session';
import { wipeLocalFiles } from '../utils/localFiles';
import { docAt } from './backend';
import { call } from './call';
import { pruneMirror, wipeMirror } from './live/mirror';
import { followNetwork } from './network';

const retryMs = 5 * secondMs;

async function adopt(user: User, access: Access, isCurrent: () => boolean) {
  const before = useSession.getState().access;
  if (before && hasLostAccess(before, access)) await wipeMirror();
  const publish = () => isCurrent() && useSession.setState({ access });

  const { claims } = await user.getIdTokenResult();
  // The rules want a new role in the token too, so its screens wait for that. Nothing else does.
  const { role } = claimsOf(access);
  if (role === claims.role || role === 'resident') publish();
  if (claimsMatch(claims, access)) return;
  await call('accounts', 'refreshClaims', {});
  await user.getIdToken(true);
  publish();
}

/** Keeps the session's access current. Always open, this listener also tells if we are online. */
function followAccess(user: User) {
  let turn = 0;
  let stop = () => {};
  let retry: ReturnType<typeof setTimeout> | undefined;

  function halt() {
    turn++;
    stop();
    clearTimeout(retry);
  }

  function listenLater() {
    clearTimeout(retry);
    retry = setTimeout(listen, retryMs);
  }

  function listen() {
    halt();
    stop = onSnapshot(
      docAt(`access/${user.uid}`),
      { includeMetadataChanges: true },
      (snapshot) => {
        setOnline(!snapshot.metadata.fromCache);
        if (snapshot.metadata.fromCache) return;
        // The account is gone, though this phone's token has not expired yet.
        if (!snapshot.exists()) return void signOut(getAuth());
        const mine = ++turn;
        const isCurrent = () => mine === turn;
        adopt(user, snapshot.data() as Access, isCurrent).catch(() => isCurrent() && listenLater());
      },
      listenLater,
    );
  }

  listen();
  return halt;
}

/** Ties the session store to Firebase Auth for the life of the app. */
export async function followSession() {
  await storesRestored();
  followNetwork();
  pruneMirror().catch(console.warn);
  let stop = () => {};
  onAuthStateChanged(getAuth(), (user) => {
    stop();
    setOnline(true);
    const { uid } = useSession.getState();
    if (uid && uid !== user?.uid) void Promise.all([forgetUser(), wipeLocalFiles()]);
    if (!user) return;
    useSession.setState({ uid: user.uid });
    stop = followAccess(user);
  });
}
