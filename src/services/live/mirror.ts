import AsyncStorage from '@react-native-async-storage/async-storage';
import { keysFrom, removeKeysFrom, userKeyPrefix } from '../../stores/persisted';
import { useSession } from '../../stores/session';

export interface Mirrored<Value> {
  value: Value;
  savedAt: number;
}

const prefix = `${userKeyPrefix}mirror:`;
const formatVersion = 1;
// Android gives AsyncStorage 6 MB in all, and a Chinese character takes three bytes of it.
const maxCharacters = 1_200_000;

/** One source's copy on the phone, for the user who is signed in now. */
export function mirrorOf<Value>(sourceKey: string) {
  const { uid } = useSession.getState();
  const key = `${prefix}${formatVersion}:${uid}:${sourceKey}`;
  return {
    async read() {
      const stored = await AsyncStorage.getItem(key);
      return stored ? (JSON.parse(stored) as Mirrored<Value>) : null;
    },
    async write(value: Value) {
      // A last snapshot can arrive just after a sign-out has wiped the phone.
      if (!uid || useSession.getState().uid !== uid) return;
      await AsyncStorage.setItem(key, JSON.stringify({ value, savedAt: Date.now() }));
    },
    remove: () => AsyncStorage.removeItem(key),
  };
}

export async function findInMirrors<Doc extends { id: string }>(listKeys: string[], id?: string) {
  for (const key of listKeys) {
    const list = await mirrorOf<Doc[]>(key).read();
    const value = list?.value.find((doc) => doc.id === id);
    if (list && value) return { value, savedAt: list.savedAt };
  }
  return null;
}

export const wipeMirror = () => removeKeysFrom(prefix);

/** Drops the copies that were refreshed longest ago, so unsent messages always find room. */
export async function pruneMirror() {
  const stored = await AsyncStorage.multiGet(await keysFrom(prefix));
  const copies = stored.flatMap(([key, text]) => (text ? [{ key, text }] : []));
  let excess = copies.reduce((sum, { text }) => sum + text.length, -maxCharacters);
  if (excess <= 0) return;

  const oldestFirst = copies
    .map((copy) => ({ ...copy, savedAt: (JSON.parse(copy.text) as Mirrored<unknown>).savedAt }))
    .sort((a, b) => a.savedAt - b.savedAt);
  for (const { key, text } of oldestFirst) {
    await AsyncStorage.removeItem(key);
    excess -= text.length;
    if (excess <= 0) return;
  }
}
