import {tagKey} from '../../domain/records';
import type {DataOf, Kind} from '../../domain/sync/wire';
import type {SqlValue} from '../connection';

/** How one kind of record lies in its table. */
export interface SyncedTable<K extends Kind> {
  name: string;
  /** The arguments of the `json_object` that makes a row's `data`. */
  dataPairs: string;
  /** Each column's value, from a pulled record's `data`. */
  columns: Record<string, (data: DataOf<K>) => SqlValue>;
}

const FOIL_PAIR = "'foil', json(iif(foil, 'true', 'false'))";

export const SYNCED_TABLES: {[K in Kind]: SyncedTable<K>} = {
  tag: {
    name: 'tags',
    dataPairs: "'name', name, 'color', color",
    columns: {name: tag => tag.name, name_key: tag => tagKey(tag.name), color: tag => tag.color},
  },
  collectionEntry: {
    name: 'entries',
    // The server works out `tagIds` from the groups.
    dataPairs: `'cardId', card_id, 'quantity', quantity, 'condition', condition, ${FOIL_PAIR},
                'groups', json(tag_groups)`,
    columns: {
      card_id: entry => entry.cardId,
      quantity: entry => entry.quantity,
      condition: entry => entry.condition,
      foil: entry => Number(entry.foil),
      tag_groups: entry => JSON.stringify(entry.groups),
    },
  },
  deck: {
    name: 'decks',
    dataPairs: "'name', name, 'format', format",
    columns: {name: deck => deck.name, format: deck => deck.format},
  },
  deckCard: {
    name: 'deck_lines',
    dataPairs: "'deckId', deck_id, 'cardId', card_id, 'quantity', quantity, 'board', board",
    columns: {
      deck_id: line => line.deckId,
      card_id: line => line.cardId,
      quantity: line => line.quantity,
      board: line => line.board,
    },
  },
  wishlist: {name: 'wishlists', dataPairs: "'name', name", columns: {name: list => list.name}},
  wishlistItem: {
    name: 'wishlist_lines',
    dataPairs: `'wishlistId', wishlist_id, 'cardId', card_id, 'quantity', quantity, ${FOIL_PAIR}`,
    columns: {
      wishlist_id: line => line.wishlistId,
      card_id: line => line.cardId,
      quantity: line => line.quantity,
      foil: line => Number(line.foil),
    },
  },
};

export const SYNCED_TABLE_NAMES = Object.values(SYNCED_TABLES).map(table => table.name);
