import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { Icon } from '../components/Icon';
import { ExamsScreen } from '../features/exams/ExamsScreen';
import { HomeScreen } from '../features/home/HomeScreen';
import { PracticeScreen } from '../features/practice/PracticeScreen';
import { ProfileScreen } from '../features/profile/ProfileScreen';
import { ProgressScreen } from '../features/progress/ProgressScreen';
import { guarded, withCourse } from './layouts';
import { TabBar } from './TabBar';

function tab(
  title: string,
  icon: 'home' | 'chatbubbles' | 'school' | 'stats-chart' | 'person',
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, size }) => (
      <Icon name={focused ? icon : `${icon}-outline`} ink={focused ? 'brand' : 'muted'} size={size} />
    ),
  };
}

export const Tabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screenLayout: withCourse,
  screens: {
    Home: { screen: HomeScreen, options: tab('Start', 'home') },
    Practice: { screen: PracticeScreen, options: tab('Üben', 'chatbubbles') },
    Exams: { screen: ExamsScreen, options: tab('Prüfung', 'school') },
    Progress: { screen: ProgressScreen, options: tab('Fortschritt', 'stats-chart') },
    Profile: { screen: ProfileScreen, options: tab('Profil', 'person'), layout: guarded },
  },
});
