import type { ParamListBase } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { EstateRole } from '../../domain/access';
import type { RouteParams } from './routes';

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

export interface RouteEntry {
  screen: ComponentType<never>;
  /** Its link. Params that the path does not name go into the query string, so all are strings. */
  path: string;
  /** `home` gives the screen `useHome`; a role gives it `useWorkplace` and the console's frame. */
  needs?: 'home' | EstateRole;
}

export type RouteTable<Params extends ParamListBase> = Record<keyof Params, RouteEntry>;
