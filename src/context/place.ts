import { createContext, useContext } from 'react';
import type { Home, Standing } from '../../domain/access';

export interface Workplace extends Standing {
  estateId: string;
  /** The window has room for a side menu and tables. */
  wide: boolean;
  /** This screen is one that the menu lists. */
  inMenu: boolean;
}

export const HomeContext = createContext<Home | null>(null);
export const WorkplaceContext = createContext<Workplace | null>(null);

/** The current household, on a route that `needs: 'home'`. */
export function useHome() {
  const home = useContext(HomeContext);
  if (!home) throw new Error("This screen's route must say needs: 'home'.");
  return home;
}

/** The estate being worked for, on a route that `needs` a role. */
export function useWorkplace() {
  const workplace = useContext(WorkplaceContext);
  if (!workplace) throw new Error("This screen's route must name the role that it needs.");
  return workplace;
}

export const useIsWideConsole = () => useContext(WorkplaceContext)?.wide ?? false;
