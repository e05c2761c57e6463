import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { TabRoutes } from '../shared/routes/routes.type';
import { loadLater } from '../shared/utils/load-later.util';
import { frameScreen } from './screen-frame.component';
import { TabBar } from './tab-bar.component';
import HomeScreen from '../modules/home/screens/home/home.screen';

const Tabs = createBottomTabNavigator<TabRoutes>();

const MyTickets = loadLater(
  () => import('../modules/ticket/screens/my-tickets/my-tickets.screen'),
);
const MyStation = loadLater(
  () => import('../modules/station/screens/my-station/my-station.screen'),
);
const Settings = loadLater(
  () => import('../modules/settings/screens/settings/settings.screen'),
);

const drawTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export default function TabsNavigator() {
  return (
    <Tabs.Navigator
      tabBar={drawTabBar}
      screenLayout={frameScreen}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="MyTickets" component={MyTickets} />
      <Tabs.Screen name="MyStation" component={MyStation} />
      <Tabs.Screen name="Settings" component={Settings} />
    </Tabs.Navigator>
  );
}
