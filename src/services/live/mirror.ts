import AsyncStorage from '@react-native-async-storage/async-storage';
import { removeKeysFrom, userKeyPrefix } from '../../stores/persisted';
import { useSession } from '../../stores/session';

export interface Mirrored<Value> {
  value: Value;
  savedAt: number;
}

const prefix = `${userKeyPrefix}mirror:`;
const formatVersion = 1;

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
