import { create } from 'zustand';

export const useConnection = create<{ offlineSince: number | null }>(() => ({
  offlineSince: null,
}));

export const useIsOffline = () => useConnection(({ offlineSince }) => offlineSince !== null);

export const setOnline = (online: boolean) =>
  useConnection.setState(({ offlineSince }) => ({
    offlineSince: online ? null : (offlineSince ?? Date.now()),
  }));
