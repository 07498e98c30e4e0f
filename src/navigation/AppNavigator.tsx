import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplash } from 'expo-splash-screen';
import { useTranslation } from 'react-i18next';
import { privacyVersion } from '../../domain/accounts';
import { useLook } from '../context/look';
import { SignInScreen } from '../screens/accounts/SignInScreen';
import { WelcomeScreen } from '../screens/accounts/WelcomeScreen';
import { useSession } from '../stores/session';
import { screenPropsOf } from './Gate';
import { ignoreLateMoves } from './lateMoves';
import { linking } from './linking';
import { routes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

function useNavigationTheme() {
  const { scheme, colours } = useLook();
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const { accent: primary, background, surface: card, ink: text } = colours;
  return { ...base, colors: { ...base.colors, primary, background, card, text } };
}

/** Switches only on privacy and sign-in. What else a screen needs, its `Gate` explains. */
export function AppNavigator() {
  const { t } = useTranslation();
  const accepted = useSession((session) => session.privacyVersion >= privacyVersion);
  const uid = useSession((session) => session.uid);

  return (
    <NavigationContainer
      linking={linking}
      theme={useNavigationTheme()}
      onReady={hideSplash}
      documentTitle={{
        formatter: (options) => [options?.title, t('common.appName')].filter(Boolean).join(' · '),
      }}
    >
      <Stack.Navigator UNSTABLE_router={ignoreLateMoves} screenOptions={{ headerShown: false }}>
        {!accepted && <Stack.Screen name="Welcome" component={WelcomeScreen} />}
        {accepted && !uid && <Stack.Screen name="SignIn" component={SignInScreen} />}
        {accepted && uid !== null && (
          <Stack.Group navigationKey={uid}>
            <Stack.Screen {...screenPropsOf('Tabs', { screen: TabNavigator })} />
            {Object.entries(routes).map(([name, entry]) => (
              <Stack.Screen key={name} {...screenPropsOf(name, entry)} />
            ))}
          </Stack.Group>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
