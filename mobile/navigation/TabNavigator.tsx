import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { CheckScreen } from '@/screens/check/CheckScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { JobsScreen } from '@/screens/jobs/JobsScreen';
import { SitesScreen } from '@/screens/sites/SitesScreen';
import { WeekScreen } from '@/screens/week/WeekScreen';

import type { TabParamList } from './routes';
import { TabBar } from './TabBar';
import { TabDataPreloader } from './TabDataPreloader';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Screen name="Week" component={WeekScreen} />
        <Tab.Screen name="Check" component={CheckScreen} />
        <Tab.Screen name="Jobs" component={JobsScreen} />
        <Tab.Screen name="Sites" component={SitesScreen} />
      </Tab.Navigator>
      <TabDataPreloader />
    </>
  );
}
