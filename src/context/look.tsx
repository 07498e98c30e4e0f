import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { vars } from 'nativewind';
import { createContext, useContext, useEffect, useMemo, type PropsWithChildren } from 'react';
import { useColorScheme, View } from 'react-native';
import palette from '../../palette.json';
import { usePreferences } from '../stores/preferences';

interface Look {
  scheme: 'light' | 'dark';
  /** For the few props that cannot take a class. */
  colours: typeof palette.light & typeof palette.fixed;
  largeText: boolean;
}

const lookOf = (scheme: Look['scheme'], largeText: boolean): Look => ({
  scheme,
  colours: { ...palette[scheme], ...palette.fixed },
  largeText,
});

const variablesOf = (colours: Record<string, string>) =>
  vars(Object.fromEntries(Object.entries(colours).map(([name, value]) => [`--${name}`, value])));

const variables = { light: variablesOf(palette.light), dark: variablesOf(palette.dark) };

const LookContext = createContext(lookOf('light', false));

export const useLook = () => useContext(LookContext);

export function LookProvider({ children }: PropsWithChildren) {
  const device = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { theme, largeText } = usePreferences();
  const scheme = theme === 'device' ? device : theme;
  const look = useMemo(() => lookOf(scheme, largeText), [scheme, largeText]);

  useEffect(() => {
    void setBackgroundColorAsync(palette[scheme].background);
  }, [scheme]);

  return (
    <LookContext value={look}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </LookContext>
  );
}

/** Gives the colour classes their values. A modal needs its own, as it is drawn outside the root. */
export function LookScope({ className, children }: PropsWithChildren<{ className: string }>) {
  return (
    <View className="flex-1" style={variables[useLook().scheme]}>
      <View className={className}>{children}</View>
    </View>
  );
}
