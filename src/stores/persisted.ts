import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Everything on the phone that belongs to the signed-in user has a key that starts with this. */
export const userKeyPrefix = 'user:';

const restorations: Promise<void>[] = [];
const userStoreResets: (() => void)[] = [];

/** A store that survives a restart, and a sign-out. */
export function createDeviceStore<State extends object>(name: string, initial: State) {
  let restored = () => {};
  restorations.push(new Promise((resolve) => (restored = resolve)));
  return create<State>()(
    persist(() => initial, {
      name,
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      onRehydrateStorage: () => () => restored(),
    }),
  );
}

/** A store that survives a restart, and is emptied on sign-out. */
export function createUserStore<State extends object>(name: string, initial: State) {
  const store = createDeviceStore(userKeyPrefix + name, initial);
  userStoreResets.push(() => store.setState(initial, true));
  return store;
}

export const keysFrom = async (prefix: string) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

export const removeKeysFrom = async (prefix: string) =>
  AsyncStorage.multiRemove(await keysFrom(prefix));

export function forgetUser() {
  userStoreResets.forEach((reset) => reset());
  return removeKeysFrom(userKeyPrefix);
}

export const storesRestored = () => Promise.all(restorations);

export function useStoresRestored() {
  const [restored, setRestored] = useState(false);
  useEffect(() => {
    void storesRestored().then(() => setRestored(true));
  }, []);
  return restored;
}
