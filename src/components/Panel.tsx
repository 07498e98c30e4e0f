import { LinearGradient } from 'expo-linear-gradient';
import { cssInterop } from 'nativewind';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import palette from '../../palette.json';
import { Text } from './Text';

cssInterop(LinearGradient, { className: 'style' });

export function Panel({ className = '', children }: PropsWithChildren<{ className?: string }>) {
  return (
    <View className={`gap-3 rounded-panel border border-line bg-surface p-4 ${className}`}>
      {children}
    </View>
  );
}

export type GradientTone = keyof typeof palette.gradients;

/** At most one to a screen, coloured by state. Its text is white. */
export function GradientPanel({ tone, children }: PropsWithChildren<{ tone: GradientTone }>) {
  return (
    <LinearGradient
      colors={palette.gradients[tone] as [string, string]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      className="gap-4 overflow-hidden rounded-hero p-[22px]"
    >
      {children}
    </LinearGradient>
  );
}

export function SectionTitle({ children }: { children: string }) {
  return (
    <Text role="heading" aria-level={2} variant="heading" className="mt-2 px-1">
      {children}
    </Text>
  );
}
