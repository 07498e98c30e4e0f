import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext, useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWideConsole } from '../context/place';
import type { Live } from '../hooks/useLive';
import { OfflineBanner } from './OfflineBanner';
import { TopBar, type TopAction } from './TopBar';

export interface PageProps {
  title: string;
  actions?: TopAction[];
  /** In place of the top bar. */
  top?: ReactNode;
  /** The screen's main data, whose age the offline banner gives. */
  live?: Live<unknown>;
  /** Stays in view below the content, and above the keyboard. */
  footer?: ReactNode;
  /** Lets a table or a dashboard fill a wide console. */
  broad?: boolean;
}

/** Centres content in the one column that a screen has. */
export function useColumnClass(broad = false) {
  const consoleWidth = broad ? 'max-w-console px-7' : 'max-w-form px-7';
  return `w-full self-center ${useIsWideConsole() ? consoleWidth : 'max-w-column px-5'}`;
}

/** Room under the last row, so that neither the tab bar nor the home bar covers it. */
export function useBottomRoom(hasFooter: boolean) {
  const tabBar = useContext(BottomTabBarHeightContext);
  const { bottom } = useSafeAreaInsets();
  return hasFooter ? 12 : (tabBar ?? bottom) + 20;
}

/** A screen's frame, for content that scrolls by itself. */
export function PageFrame({
  title,
  actions,
  top,
  live,
  footer,
  broad,
  children,
}: PropsWithChildren<PageProps>) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const column = useColumnClass(broad);
  const paddingBottom = useBottomRoom(false) - 8;
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-background">
      <View role="main" className="flex-1" style={{ paddingTop: insets.top }}>
        <View className={`gap-3 pb-3 pt-4 ${column}`}>
          {top ?? <TopBar title={title} actions={actions} />}
          <OfflineBanner live={live} />
        </View>
        {children}
        {footer ? (
          <View className={`gap-2 pt-3 ${column}`} style={{ paddingBottom }}>
            {footer}
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

/** A screen whose content scrolls as one. */
export function Page({ children, ...frame }: PropsWithChildren<PageProps>) {
  const column = useColumnClass(frame.broad);
  const paddingBottom = useBottomRoom(Boolean(frame.footer));
  return (
    <PageFrame {...frame}>
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" className="flex-1">
        <View className={`gap-3 ${column}`} style={{ paddingBottom }}>
          {children}
        </View>
      </ScrollView>
    </PageFrame>
  );
}
