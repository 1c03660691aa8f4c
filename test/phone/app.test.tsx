import {native} from './nativeModules';
import fs from 'node:fs';
import notifee from '@notifee/react-native';
import {act, configure, fireEvent, render, screen, waitFor} from '@testing-library/react-native';
import {AxiosError} from 'axios';
import {AppRegistry, DeviceEventEmitter, Platform} from 'react-native';
import {packAssets} from '../../scripts/phoneAssets';
import {catalogueOf} from '../support/catalogues';
import {device, discardDevice, onDevice} from './doubles/device';

configure({asyncUtilTimeout: 30_000});

/** A first run compiles the whole app and its libraries. */
const COMPILING_MS = 600_000;
const CARD = 'Æther Skiff';

// Queries answer when SQLite does, outside the test's own steps. And under Jest, the swipeable row
// of react-native-gesture-handler has a callback that Metro's build makes a worklet.
const JEST_NOISE = /not wrapped in act|are worklets and some are not/;

const app = (file: string) => require(`../../src/${file}`);

let App;
let errors: string[] = [];

beforeAll(() => {
  packAssets(catalogueOf('sample'), onDevice('package'));
  jest.spyOn(console, 'error').mockImplementation((...words) => errors.push(words.join(' ')));
  // Reanimated warns about each dependency list that the bottom sheet passes for the web's sake.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(AppRegistry, 'registerComponent').mockImplementation((_, get) => (App = get()));
  require('../../index');
  app('services/http').http.defaults.adapter = async () => {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  };
}, COMPILING_MS);

afterEach(() => {
  const faults = errors.filter(error => !JEST_NOISE.test(error));
  errors = [];
  expect(faults).toEqual([]);
});

afterAll(() => {
  app('hooks/queries').queryClient.clear();
  discardDevice();
});

/** It does not wait for the handler, which may be waiting for the next press. */
const press = async (label: string | RegExp) => {
  fireEvent.press((await screen.findAllByLabelText(label)).at(-1));
};

const expectText = (text: string | RegExp) => screen.findAllByText(text);

/** Starts the app, and gives its stack's navigation. */
const launch = async () => {
  render(<App />);
  await screen.findByLabelText('Search cards');
  const searchTab = screen.UNSAFE_getByType(app('screens/search/SearchTabScreen').default);
  return searchTab.props.navigation.getParent();
};

const open = async (route: string, params?: object) => {
  const stack = await launch();
  act(() => stack.navigate(route, params));
};

/** A deck, a wishlist and a tagged collection entry, each with the same card. */
const stock = () =>
  app('services/startup')
    .appDatabase()
    .write(async tx => {
      const {cardId, code} = await tx.first(
        `SELECT p.id AS cardId, p.set_code AS code
         FROM cat.cards c JOIN cat.printings p USING (card_key) WHERE c.name = ?`,
        [CARD],
      );
      const line = {cardId, quantity: 2, foil: false, board: 'main'};
      await app('database/collection/add').addCopies(tx, [
        {...line, condition: 'NM', tagNames: ['Binder']},
      ]);
      return {
        cardId,
        code,
        deckId: await app('database/decks').insertDeck(tx, {name: 'Skiffs', format: 'modern'}, [
          line,
        ]),
        wishlistId: await app('database/wishlists').insertWishlist(tx, 'Birthday', [line]),
      };
    });

// The tests share one phone, and run in order.
let ids;

it(
  'explains a first run on a full phone, then retries and searches with no network',
  async () => {
    device.freeBytes = 1000;
    render(<App />);
    await expectText(/Free some storage/);
    device.freeBytes = Infinity;
    await press('Retry');
    fireEvent.changeText(await screen.findByLabelText('Search cards'), 'aether skiff');
    await expectText(/^1 card/);
    await press(new RegExp(`^${CARD}`));
    await expectText(/Rulings need a connection/);
    ids = await stock();
  },
  COMPILING_MS,
);

it.each([
  ['Collection', CARD],
  ['Decks', 'Skiffs'],
  ['Tools', 'Life tracker'],
  ['More', '1.2.3 (45)'],
])('shows the %s tab', async (tab, text) => {
  await launch();
  await press(tab);
  expect(await expectText(text)).not.toEqual([]);
});

/** The parameters that each screen takes from `ids`, and words that it shows once it has loaded. */
const SCREENS = {
  Card: ['cardId', 'Legality'],
  CollectionStats: [null, /Mana curve/],
  Tags: [null, 'Binder'],
  Deck: ['deckId', CARD],
  DeckAnalysis: ['deckId', 'Colour pips'],
  Wishlists: [null, 'Birthday'],
  Wishlist: ['wishlistId', CARD],
  Import: ['target', 'Choose file'],
  Sets: [null, /\d+ sets?$/],
  SetCards: ['code', /\d+ cards?/],
  Rules: [null, /Glossary/],
  Life: [null, 'New game'],
  Dice: [null, 'd20'],
  Timer: [null, '50:00'],
  ManaPool: [null, '0 mana floating'],
  RandomCard: [null, 'Legality'],
  Account: [null, 'Retry'],
  About: [null, 'Licences'],
};

it('has no screen that is left out below', async () => {
  const {routeNames} = (await launch()).getState();
  expect(new Set(routeNames)).toEqual(new Set(['Tabs', ...Object.keys(SCREENS)]));
});

it.each(Object.entries(SCREENS))('shows the %s screen', async (route, [param, text]) => {
  await open(route, param ? {[param]: {...ids, target: 'deck'}[param]} : undefined);
  expect(await expectText(text)).not.toEqual([]);
});

it('imports a list from the clipboard', async () => {
  native.RNCClipboard.getString.mockResolvedValue(`4 ${CARD}\n1 Nonsense Name`);
  await open('Import', {target: 'deck'});
  await press('Paste');
  await screen.findByDisplayValue(/Nonsense Name/);
  await press('Preview');
  expect(await screen.findByLabelText('1 unmatched')).toBeTruthy();
});

it('imports a file from the document picker', async () => {
  const uri = 'file:///inbox/Box.csv';
  native.RNDocumentPicker.pick.mockResolvedValue([{uri, name: 'Box.csv', size: 40}]);
  const reads = jest.spyOn(globalThis, 'fetch');
  reads.mockResolvedValue({text: async () => `Name,Quantity\n${CARD},3`});
  await open('Import', {target: 'collection'});
  await press('Choose file');
  await screen.findByLabelText('1 matched');
  expect(reads.mock.calls).toEqual([[uri]]);
});

it('comes to rest once a short list of results is shown', async () => {
  await launch();
  await expectText(/^1 card/);
  const {queryClient} = app('hooks/queries');
  const fetches = [];
  const stop = queryClient
    .getQueryCache()
    .subscribe(({action, query}) => action?.type === 'fetch' && fetches.push(query.queryKey[2]));
  // Asking for a page that is not there draws the list anew, which reaches its end and asks again.
  for (let turn = 0; turn < 20; turn++) {
    await new Promise(resolve => setTimeout(resolve, 5));
  }
  stop();
  expect(fetches).not.toContain('cards');
});

it('opens the Filters sheet', async () => {
  await launch();
  await press(/^Filters/);
  expect(await expectText('Reset')).toHaveLength(1);
});

it('names a deck in one dialog, and deletes it after another', async () => {
  const stack = await launch();
  await press('Decks');
  await press('New deck');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Brief');
  await press('Create');
  await expectText('No cards yet');
  act(() => stack.goBack());
  await press('Delete Brief');
  await press('Delete');
  await waitFor(() =>
    expect(screen.queryAllByLabelText('Delete Brief', {includeHiddenElements: true}).length).toBe(
      0,
    ),
  );
});

it('shows a kept picture full screen with no network', async () => {
  fs.mkdirSync(onDevice('caches', 'pictures'), {recursive: true});
  fs.writeFileSync(onDevice('caches', 'pictures', `${ids.cardId}_front.jpg`), '');
  await open('Card', {cardId: ids.cardId});
  await press('Show the picture full screen');
  await press('Close the picture');
  expect(screen.queryByLabelText('Close the picture')).toBeNull();
});

if (Platform.OS === 'android') {
  it('gives Back to an open sheet, and otherwise to the stack', async () => {
    const goBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    const stack = await launch();
    const routes = () => stack.getState().routes.map(({name}) => name);
    act(() => stack.navigate('Dice'));
    goBack();
    expect(routes()).toEqual(['Tabs']);

    act(() => stack.navigate('Life'));
    await press('Log');
    await expectText('Life log');
    const sheet = screen.UNSAFE_getByType(app('components/Sheet').default).props.control;
    const dismiss = jest.spyOn(sheet.modal.current, 'dismiss');
    goBack();
    expect(dismiss).toHaveBeenCalledTimes(1);
    expect(routes()).toEqual(['Tabs', 'Life']);
  });
}

it('exports a deck as a file through the share sheet', async () => {
  await open('DeckAnalysis', {deckId: ids.deckId});
  await press('Export');
  await waitFor(() => expect(screen.getByLabelText('Share file')).toBeEnabled());
  await press('Share file');
  await waitFor(() => expect(native.RNShare.open).toHaveBeenCalled());
  // For iOS the library turns `url` into `urls`.
  const [[{urls, url = urls[0]}]] = native.RNShare.open.mock.calls;
  expect(fs.readFileSync(url.replace('file://', ''), 'utf8')).toContain(`2 ${CARD}`);
});

it('schedules the notification for the end of a round', async () => {
  await open('Timer');
  await press('Start');
  await waitFor(() => expect(notifee.createTriggerNotification).toHaveBeenCalled());
  await press('Pause');
});

it("rolls dice with the phone's own randomness", async () => {
  const draws = jest.spyOn(native.RNGetRandomValues, 'getRandomBase64');
  await open('Dice');
  await press(/d20$/);
  expect(draws).toHaveBeenCalled();
});

it('says so when "Check for update" finds no network', async () => {
  await launch();
  await press('More');
  await press(/^Check for update/);
  expect(await expectText(/could not be reached/)).toHaveLength(1);
});
