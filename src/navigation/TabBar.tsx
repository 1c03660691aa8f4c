import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {Platform} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Icon, {type IconName} from '../components/Icon';
import CollectionTabScreen from '../screens/collection/CollectionTabScreen';
import DecksTabScreen from '../screens/decks/DecksTabScreen';
import MoreTabScreen from '../screens/more/MoreTabScreen';
import SearchTabScreen from '../screens/search/SearchTabScreen';
import ToolsTabScreen from '../screens/tools/ToolsTabScreen';
import {space, typeScale, useColors} from '../theme';
import type {TabRoutes} from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const BAR_HEIGHT = 56;

const ICONS: Record<keyof TabRoutes, IconName> = {
  Search: 'card-search',
  Collection: 'cards',
  Decks: 'cards-variant',
  Tools: 'sword-cross',
  More: 'cog',
};

const TabBar = () => {
  const colors = useColors();
  const {bottom} = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={({route}) => ({
        headerShown: false,
        tabBarAccessibilityLabel: route.name,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.secondaryText,
        // The label may use its button's padding: "Collection" needs it on a narrow phone.
        tabBarLabelStyle: {...typeScale.caption, marginHorizontal: -space.xs, maxWidth: 200},
        tabBarAllowFontScaling: false,
        tabBarHideOnKeyboard: Platform.OS === 'android',
        tabBarStyle: {height: BAR_HEIGHT + bottom},
        tabBarIcon: ({focused}) => (
          <Icon name={ICONS[route.name]} tone={focused ? 'accent' : 'secondaryText'} />
        ),
      })}>
      <Tab.Screen name="Search" component={SearchTabScreen} />
      <Tab.Screen name="Collection" component={CollectionTabScreen} />
      <Tab.Screen name="Decks" component={DecksTabScreen} />
      <Tab.Screen name="Tools" component={ToolsTabScreen} />
      <Tab.Screen name="More" component={MoreTabScreen} />
    </Tab.Navigator>
  );
};

export default TabBar;
