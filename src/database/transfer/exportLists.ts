import type {CollectionFilter} from '../../domain/collection';
import {Refusal} from '../../domain/errors';
import type {ExportList, ExportRow} from '../../domain/lists/writeList';
import {joinCard} from '../catalogue/fragments';
import {scopeOf, type Scope} from '../collection/scope';
import type {Sql} from '../connection';
import {bound, fragment, type Fragment} from '../fragment';

export type ExportSource =
  {kind: 'collection'; filter?: CollectionFilter} | {kind: 'deck'; deckId: string};

// Built as one JSON text, which reaches JavaScript far faster than thousands of rows do.
const rowsAsJson = (ownFields: string, order: string): string => `
  json_group_array(json_object(
    'cardId', card_id, 'name', c.name, 'layout', coalesce(c.layout, ''),
    'setCode', coalesce(p.set_code, ''), 'arenaCode', coalesce(s.arena_code, p.set_code, ''),
    'setName', coalesce(s.name, ''), 'collectorNumber', coalesce(p.collector_number, ''),
    ${ownFields}
  ) ORDER BY ${order}) AS json`;

const BY_CARD = 'c.card_key NULLS LAST, p.printing_key, card_id';

const shownGroups = (scope: Scope): Fragment => fragment`
  SELECT ${rowsAsJson(
    `'quantity', g.value ->> 'copies', 'board', 'main', 'condition', e.condition,
     'foil', json(iif(e.foil, 'true', 'false')),
     'tags', json((SELECT json_group_array(t.name ORDER BY t.name_key)
                   FROM json_each(g.value, '$.tagIds') used
                   JOIN tags t ON t.id = used.value AND t.deleted = 0))`,
    `${BY_CARD}, e.foil, e.condition, g.key`,
  )}
  FROM ${scope.shown} e CROSS JOIN json_each(e.tag_groups) g ${joinCard('e.card_id')}
  WHERE e.copies = e.quantity
     OR g.key IN (SELECT value FROM json_each(${scope.positionsIn('e.tag_groups')}))`;

const deckLines = (deckId: string): Fragment => fragment`
  SELECT ${rowsAsJson(
    `'quantity', l.quantity, 'board', l.board, 'condition', 'NM', 'foil', json('false'),
     'tags', json_array()`,
    `l.board, ${BY_CARD}`,
  )}
  FROM deck_lines l ${joinCard('l.card_id')}
  WHERE l.deck_id = ${bound(deckId)} AND l.deleted = 0`;

export const readExportList = async (sql: Sql, source: ExportSource): Promise<ExportList> => {
  const readRows = async ({text, params}: Fragment): Promise<ExportRow[]> =>
    JSON.parse((await sql.first<{json: string}>(text, params))!.json);

  if (source.kind === 'collection') {
    const scope = await scopeOf(sql, source.filter ?? {});
    return {kind: 'collection', title: 'Collection', rows: await readRows(shownGroups(scope))};
  }
  const deck = await sql.first<{name: string}>(
    'SELECT name FROM decks WHERE id = ? AND deleted = 0',
    [source.deckId],
  );
  if (!deck) {
    throw new Refusal('This deck has been deleted.');
  }
  return {kind: 'deck', title: deck.name, rows: await readRows(deckLines(source.deckId))};
};
