import { getDoc, getDocFromServer, getFirestore } from 'firebase/firestore';
import type { User } from '../../../domain/accounts';
import { muteIdOf, roomIdOf, type Mute } from '../../../domain/chat';
import { refuse } from '../../../domain/errors';
import type { Unsent } from '../../stores/outbox';
import { keptUri } from '../../utils/localFiles';
import { docAt } from '../backend';
import { upload } from '../files';
import { asRefusal } from '../refusals';
import { writeMessage } from './messageWrites';
import { likelySlot, longestRestedSlot } from './slots';

async function uploadPicture(
  { id: uploadId, picture }: Unsent,
  onProgress: (share: number) => void,
) {
  if (!picture) return null;
  const { id, width, height } = await upload(
    { uploadId, purpose: 'chat', uri: keptUri(picture.key) },
    onProgress,
  );
  return { id, width, height };
}

/** An open room listens to the profile, so `getDoc` is free there. */
async function profileOf(uid: string, read: typeof getDoc) {
  const user = (await read(docAt(`users/${uid}`))).data() as User | undefined;
  const { nickname, avatarId } = user ?? refuse('signedOut');
  return { nickname, avatarId };
}

const isAccepted = (write: Promise<void>) =>
  write.then(
    () => true,
    (error: unknown) => (asRefusal(error).code === 'notAllowed' ? false : Promise.reject(error)),
  );

/** Resolves once the message is in its room. Rules refuse without a reason, so this finds it. */
export async function deliver(uid: string, unsent: Unsent, onProgress: (share: number) => void) {
  const { id, room, building, text } = unsent;
  const message = {
    id,
    senderId: uid,
    building,
    text,
    picture: await uploadPicture(unsent, onProgress),
  };
  const write = async (slot: string, read: typeof getDoc) =>
    isAccepted(
      writeMessage(getFirestore(), room, { ...message, ...(await profileOf(uid, read)), slot }),
    );

  if (await write(likelySlot(), getDoc)) return;

  const [stored, mute] = await Promise.all([
    getDocFromServer(docAt(`rooms/${roomIdOf(room)}/messages/${id}`)),
    getDocFromServer(docAt(`mutes/${muteIdOf(room.estateId, uid)}`)),
  ]);
  // An earlier try arrived, and only its answer was lost.
  if (stored.exists()) return;
  if (((mute.data() as Mute | undefined)?.until ?? 0) > Date.now()) refuse('muted');

  // It may only have come too soon, or just after another phone changed the profile.
  const { slot, restMs } = await longestRestedSlot(uid);
  await new Promise((rested) => setTimeout(rested, restMs));
  if (!(await write(slot, getDocFromServer))) refuse('notDelivered');
}
