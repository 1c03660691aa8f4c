import {addCopies} from '../../../src/database/collection/add';
import {deleteShown} from '../../../src/database/collection/bulk';
import {editEntry} from '../../../src/database/collection/edit';
import {readEntriesOf} from '../../../src/database/collection/entries';
import {changeTag, retireTag} from '../../../src/database/collection/manageTags';
import type {Rewrite} from '../../../src/database/collection/rewrite';
import {readTags} from '../../../src/database/collection/tags';
import {undoRewrite} from '../../../src/database/collection/undo';
import type {Transaction} from '../../../src/database/connection';
import * as decks from '../../../src/database/decks';
import * as wishlists from '../../../src/database/wishlists';
import type {Chance} from './chance';

/** Held by the dozen, only ever lowered by one, and always under a tag that nobody edits. */
export const BULK_CARD = 'bulk';
export const BULK_TAG = 'Binder';
/** Held in ones and twos, and deleted, regraded and retagged freely. */
export const LOOSE_CARDS = ['ant', 'bee'];

const TAG_NAMES = ['Trade', 'trade', 'Cube', 'Sell'];

export interface Editor {
  chance: Chance;
  undoable: Rewrite | null;
}

type Edit = (tx: Transaction, editor: Editor) => Promise<unknown>;

/** An edit of one of the things that the device holds, if it holds any. */
const onOneOf =
  <Item>(
    read: (tx: Transaction) => Promise<Item[]>,
    edit: (tx: Transaction, item: Item, editor: Editor) => Promise<unknown>,
  ): Edit =>
  async (tx, editor) => {
    const item = editor.chance.pick(await read(tx));
    return item && edit(tx, item, editor);
  };

const looseEntries = (tx: Transaction) => readEntriesOf(tx, LOOSE_CARDS);
const looseTags = async (tx: Transaction) =>
  (await readTags(tx)).filter(tag => tag.name !== BULK_TAG);

const addLoose: Edit = (tx, {chance}) =>
  addCopies(tx, [
    {
      cardId: chance.pick(LOOSE_CARDS)!,
      quantity: 1 + chance.below(3),
      condition: 'NM',
      foil: false,
      tagNames: chance.below(2) ? [chance.pick(TAG_NAMES)!] : [],
    },
  ]);

const addBulk: Edit = (tx, {chance}) =>
  addCopies(tx, [
    {
      cardId: BULK_CARD,
      quantity: chance.pick([40, 50, 60, 450])!,
      condition: 'NM',
      foil: false,
      tagNames: [BULK_TAG],
    },
  ]);

const changeDeckLine = onOneOf(decks.readDeckOverviews, (tx, deck, {chance}) =>
  decks.changeDeckLines(tx, deck.id, [
    {cardId: chance.pick(LOOSE_CARDS)!, board: 'main', quantity: chance.pick([1, 2, -1, -9])!},
  ]),
);

/** What a user can do, through the app's own functions. Those listed twice happen more often. */
export const EDITS: Edit[] = [
  addLoose,
  addLoose,
  addLoose,
  addBulk,
  addBulk,
  onOneOf(
    tx => readEntriesOf(tx, [BULK_CARD]),
    async (tx, entry) => {
      const groups = entry.groups.map((group, index) => ({
        ...group,
        copies: group.copies - Number(index === 0),
      }));
      // The tag itself may not have been pulled yet; its id is then kept as it is.
      await editEntry(tx, {...entry, hidden: []}, {...entry, groups}, []);
    },
  ),
  onOneOf(looseEntries, (tx, entry, {chance}) =>
    editEntry(tx, {...entry, hidden: []}, {...entry, condition: chance.pick(['NM', 'LP'])!}, []),
  ),
  onOneOf(looseEntries, async (tx, entry, editor) => {
    editor.undoable = await deleteShown(tx, {}, {allBut: false, ids: [entry.id]});
  }),
  async (tx, editor) => {
    const {undoable} = editor;
    editor.undoable = null;
    return undoable && undoRewrite(tx, undoable);
  },
  onOneOf(looseTags, (tx, tag, {chance}) =>
    changeTag(tx, tag, {name: chance.pick(TAG_NAMES)!, color: chance.pick(['red', 'teal'])!}),
  ),
  onOneOf(looseTags, async (tx, tag, editor) => {
    editor.undoable = await retireTag(tx, tag);
  }),
  (tx, {chance}) =>
    decks.insertDeck(tx, {name: `Deck ${chance.below(99)}`, format: 'modern'}, [
      {cardId: 'ant', board: 'main', quantity: 1},
    ]),
  changeDeckLine,
  changeDeckLine,
  onOneOf(decks.readDeckOverviews, (tx, deck, {chance}) =>
    chance.below(3)
      ? decks.editDeck(tx, deck.id, {name: `Deck ${chance.below(99)}`, format: 'legacy'})
      : decks.discardDeck(tx, deck.id),
  ),
  (tx, {chance}) => wishlists.insertWishlist(tx, `List ${chance.below(99)}`),
  onOneOf(wishlists.readWishlistOverviews, (tx, list, {chance}) =>
    chance.below(5)
      ? wishlists.changeWishlistLines(tx, list.id, [
          {cardId: 'ant', foil: chance.below(2) === 0, quantity: chance.pick([1, 2, -2])!},
        ])
      : wishlists.discardWishlist(tx, list.id),
  ),
];
