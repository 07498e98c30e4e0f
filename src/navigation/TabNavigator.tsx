import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useOutboxRunner } from '../screens/chat/useOutboxRunner';
import { useAutoOpen } from '../screens/doors/useAutoOpen';
import { useOpenedAlerts } from '../screens/notices/useOpenedAlerts';
import { usePushedNotices } from '../screens/notices/usePushedNotices';
import { screenPropsOf } from './Gate';
import { TabPill } from './TabPill';
import { tabs } from './tabs';

const Tabs = createBottomTabNavigator();

/** It lies under every signed-in screen, so it also runs what must go on everywhere. */
export function TabNavigator() {
  useOpenedAlerts();
  useAutoOpen();
  useOutboxRunner();
  usePushedNotices();

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabPill {...props} />}
    >
      {Object.entries(tabs).map(([name, entry]) => (
        <Tabs.Screen key={name} {...screenPropsOf(name, entry)} />
      ))}
    </Tabs.Navigator>
  );
}
