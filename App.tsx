import './global.css';
import './src/i18n';
import { Fragment, type ComponentType, type PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FeedbackOutlet } from './src/components/modals/FeedbackOutlet';
import { FeedbackProvider } from './src/context/feedback';
import { GatewaysContext, type Gateways } from './src/context/gateways';
import { LookProvider, LookScope } from './src/context/look';
import { AppNavigator } from './src/navigation/AppNavigator';
import { useStoresRestored } from './src/stores/persisted';

interface Props {
  gateways: Gateways;
  /** Drawn around the screens, inside the providers. */
  Frame?: ComponentType<PropsWithChildren>;
}

export function App({ gateways, Frame = Fragment }: Props) {
  // The splash screen covers this moment.
  if (!useStoresRestored()) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <GatewaysContext value={gateways}>
          <LookProvider>
            <FeedbackProvider>
              <LookScope className="flex-1 bg-background">
                <Frame>
                  <AppNavigator />
                  <FeedbackOutlet />
                </Frame>
              </LookScope>
            </FeedbackProvider>
          </LookProvider>
        </GatewaysContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
