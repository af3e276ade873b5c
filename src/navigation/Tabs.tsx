import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useDamageReport } from '../components/startup/useDamageReport';
import { HomeScreen } from '../screens/HomeScreen';
import { LibraryScreen } from '../screens/LibraryScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import type { TabRoutes } from '../types/routes';
import { ReminderTaps } from './ReminderTaps';
import { screenLayout } from './screenLayout';
import { TabBar } from './TabBar';

const { Navigator, Screen } = createBottomTabNavigator<TabRoutes>();
const tabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function Tabs() {
  useDamageReport();
  return (
    <>
      <Navigator
        tabBar={tabBar}
        screenLayout={screenLayout}
        screenOptions={{ headerShown: false }}
      >
        <Screen name="Home" component={HomeScreen} />
        <Screen name="Library" component={LibraryScreen} />
        <Screen name="Search" component={SearchScreen} />
        <Screen name="Settings" component={SettingsScreen} />
      </Navigator>
      <ReminderTaps />
    </>
  );
}
