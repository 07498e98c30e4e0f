import { getDoc, getDocFromServer, getFirestore, type Timestamp } from 'firebase/firestore';
import type { User } from '../../../domain/accounts';
import { muteIdOf, nextSlot, roomIdOf, type Mute } from '../../../domain/chat';
import { refuse } from '../../../domain/errors';
import type { Unsent } from '../../stores/outbox';
import { keptUri } from '../../utils/localFiles';
import { docAt } from '../backend';
import { upload } from '../files';
import { asRefusal } from '../refusals';
import { messageBatch } from './messageWrites';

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

/** What the rules hold a message against. An open room listens to both, so `getDoc` is free there. */
async function senderState(uid: string, read = getDoc) {
  const [user, rate] = await Promise.all([
    read(docAt(`users/${uid}`)),
    read(docAt(`sendRates/${uid}`)),
  ]);
  const { nickname, avatarId } = (user.data() as User | undefined) ?? refuse('signedOut');
  const usedAt = Object.entries<Timestamp>(
    rate.get('usedAt', { serverTimestamps: 'estimate' }) ?? {},
  );
  const slots = Object.fromEntries(usedAt.map(([slot, time]) => [slot, time.toMillis()]));
  return { nickname, avatarId, ...nextSlot(slots) };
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
  const write = ({ nickname, avatarId, slot }: typeof known) =>
    isAccepted(
      messageBatch(getFirestore(), room, { ...message, nickname, avatarId }, slot).commit(),
    );

  const known = await senderState(uid);
  if (await write(known)) return;

  const [stored, mute, current] = await Promise.all([
    getDocFromServer(docAt(`rooms/${roomIdOf(room)}/messages/${id}`)),
    getDocFromServer(docAt(`mutes/${muteIdOf(room.estateId, uid)}`)),
    senderState(uid, getDocFromServer),
  ]);
  // An earlier try arrived, and only its answer was lost.
  if (stored.exists()) return;
  if (((mute.data() as Mute | undefined)?.until ?? 0) > Date.now()) refuse('muted');

  // Not a verdict on the message: it came too soon, or another phone had just changed things.
  if (current.restMs > 0 || JSON.stringify(current) !== JSON.stringify(known)) {
    await new Promise((rested) => setTimeout(rested, current.restMs));
    if (await write(current)) return;
  }
  refuse('notDelivered');
}
