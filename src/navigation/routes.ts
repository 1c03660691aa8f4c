import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type TabRoutes = {
  Search: undefined;
  Collection: undefined;
  Decks: undefined;
  Tools: undefined;
  More: undefined;
};

/** Routes carry ids, never objects. */
export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** `picked`: the user chose this very printing, so adding keeps it. */
  Card: {cardId: string; picked?: boolean};
  CollectionStats: undefined;
  Tags: undefined;
  Deck: {deckId: string};
  DeckAnalysis: {deckId: string};
  Wishlists: undefined;
  Wishlist: {wishlistId: string};
  Import: {target: 'deck' | 'collection'};
  Sets: undefined;
  SetCards: {code: string};
  /** Without a number, the table of contents. */
  Rules: {number?: string} | undefined;
  Life: undefined;
  Dice: undefined;
  Timer: undefined;
  ManaPool: undefined;
  RandomCard: undefined;
  Account: undefined;
  About: undefined;
};

export type ScreenProps<Route extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Route
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
