import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { CourseScreen } from '../screens/course/CourseScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MoreScreen } from '../screens/settings/MoreScreen';
import { PracticeSetupScreen } from '../screens/practice/PracticeSetupScreen';
import { SimulationSetupScreen } from '../screens/simulation/SimulationSetupScreen';
import { TabBar } from './TabBar';
import type { TabParams } from './types';

const Tab = createBottomTabNavigator<TabParams>();

export function MainTabs(): ReactNode {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Course" component={CourseScreen} />
      <Tab.Screen name="SimulationSetup" component={SimulationSetupScreen} />
      <Tab.Screen name="PracticeSetup" component={PracticeSetupScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
