import type {LinkingOptions} from '@react-navigation/native';
import {Platform} from 'react-native';
import type {StackRoutes} from './routes';

/** Gives the browser its address bar and back button. `/app/` keeps screens apart from the API. */
export const linking: LinkingOptions<StackRoutes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Search: '',
          Collection: 'app/collection',
          Decks: 'app/decks',
          Tools: 'app/tools',
          More: 'app/more',
        },
      },
      Card: {path: 'app/card/:cardId', parse: {picked: value => value === 'true'}},
      CollectionStats: 'app/collection/stats',
      Tags: 'app/tags',
      Deck: 'app/decks/:deckId',
      DeckAnalysis: 'app/decks/:deckId/stats',
      Wishlists: 'app/wishlists',
      Wishlist: 'app/wishlists/:wishlistId',
      Import: 'app/import/:target',
      Sets: 'app/sets',
      SetCards: 'app/sets/:code',
      Rules: 'app/rules',
      Life: 'app/tools/life',
      Dice: 'app/tools/dice',
      Timer: 'app/tools/timer',
      ManaPool: 'app/tools/mana',
      RandomCard: 'app/tools/random',
      Account: 'app/account',
      About: 'app/about',
    },
  },
};
