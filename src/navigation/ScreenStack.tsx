import {createNativeStackNavigator} from '@react-navigation/native-stack';
import CardScreen from '../screens/card/CardScreen';
import CollectionStatsScreen from '../screens/collection/CollectionStatsScreen';
import TagsScreen from '../screens/collection/TagsScreen';
import DeckAnalysisScreen from '../screens/decks/DeckAnalysisScreen';
import DeckEditorScreen from '../screens/decks/DeckEditorScreen';
import AboutScreen from '../screens/more/AboutScreen';
import AccountScreen from '../screens/more/AccountScreen';
import RulesScreen from '../screens/rules/RulesScreen';
import SetCardsScreen from '../screens/sets/SetCardsScreen';
import SetsScreen from '../screens/sets/SetsScreen';
import DiceScreen from '../screens/tools/DiceScreen';
import LifeScreen from '../screens/tools/LifeScreen';
import ManaPoolScreen from '../screens/tools/ManaPoolScreen';
import RandomCardScreen from '../screens/tools/RandomCardScreen';
import TimerScreen from '../screens/tools/TimerScreen';
import ImportScreen from '../screens/transfer/ImportScreen';
import WishlistScreen from '../screens/wishlists/WishlistScreen';
import WishlistsScreen from '../screens/wishlists/WishlistsScreen';
import type {StackRoutes} from './routes';
import TabBar from './TabBar';

const Stack = createNativeStackNavigator<StackRoutes>();

const OPTIONS = {
  headerBackButtonDisplayMode: 'minimal',
  // Read only by the browser's header, where a long title would run under the buttons.
  headerTitleContainerStyle: {flexShrink: 1},
  headerRightContainerStyle: {flexBasis: 'auto'},
} as const;

const ScreenStack = () => (
  <Stack.Navigator screenOptions={OPTIONS}>
    <Stack.Screen name="Tabs" component={TabBar} options={{headerShown: false, title: 'Home'}} />
    <Stack.Screen name="Card" component={CardScreen} options={{title: 'Card'}} />
    <Stack.Screen
      name="CollectionStats"
      component={CollectionStatsScreen}
      options={{title: 'Collection stats'}}
    />
    <Stack.Screen name="Tags" component={TagsScreen} options={{title: 'Tags'}} />
    <Stack.Screen name="Deck" component={DeckEditorScreen} options={{title: 'Deck'}} />
    <Stack.Screen
      name="DeckAnalysis"
      component={DeckAnalysisScreen}
      options={{title: 'Deck stats'}}
    />
    <Stack.Screen name="Wishlists" component={WishlistsScreen} options={{title: 'Wishlists'}} />
    <Stack.Screen name="Wishlist" component={WishlistScreen} options={{title: 'Wishlist'}} />
    <Stack.Screen name="Import" component={ImportScreen} options={{title: 'Import'}} />
    <Stack.Screen name="Sets" component={SetsScreen} options={{title: 'Sets'}} />
    <Stack.Screen name="SetCards" component={SetCardsScreen} options={{title: 'Set'}} />
    <Stack.Screen name="Rules" component={RulesScreen} options={{title: 'Rules'}} />
    <Stack.Screen name="Life" component={LifeScreen} options={{title: 'Life tracker'}} />
    <Stack.Screen name="Dice" component={DiceScreen} options={{title: 'Dice'}} />
    <Stack.Screen name="Timer" component={TimerScreen} options={{title: 'Round timer'}} />
    <Stack.Screen name="ManaPool" component={ManaPoolScreen} options={{title: 'Mana pool'}} />
    <Stack.Screen name="RandomCard" component={RandomCardScreen} options={{title: 'Random card'}} />
    <Stack.Screen name="Account" component={AccountScreen} options={{title: 'Account'}} />
    <Stack.Screen name="About" component={AboutScreen} options={{title: 'About'}} />
  </Stack.Navigator>
);

export default ScreenStack;
