import { create } from 'zustand';

export const useConnection = create<{ offlineSince: number | null }>(() => ({
  offlineSince: null,
}));

export const useIsOffline = () => useConnection(({ offlineSince }) => offlineSince !== null);

export const setOnline = (online: boolean) =>
  useConnection.setState(({ offlineSince }) => ({
    offlineSince: online ? null : (offlineSince ?? Date.now()),
  }));

/** Calls back each time that the network returns, until the returned function is called. */
export const onReconnect = (callback: () => void) =>
  useConnection.subscribe(({ offlineSince }, before) => {
    if (offlineSince === null && before.offlineSince !== null) callback();
  });
