// Every spelling that other apps use for a column, a value or a heading. A new app needs new words
// here, not a new parser. Words are compared by `aliasKey`, so case, accents and spacing are free.
import {nameKey} from '../folding';
import type {Condition} from '../records';

export const aliasKey = (text: string): string => nameKey(text).replace(/ /g, '');

const keysOf = (words: string): string[] => words.split(',').map(aliasKey);

const meanings = <Meaning extends string>(
  table: Partial<Record<Meaning, string>>,
): Map<string, Meaning> =>
  new Map(
    (Object.entries(table) as [Meaning, string][]).flatMap(([meaning, words]) =>
      keysOf(words).map(key => [key, meaning] as const),
    ),
  );

/** Where a file has several columns for one field, they count in this order. */
export const COLUMNS = {
  name: keysOf(
    `english name, card name, name, card, product name, card title, title, cards, simple name,
     kartenname, karte, nom, nombre, nome, carta, carte`,
  ),
  simpleName: keysOf('simple name'),
  quantity: keysOf(
    `reg qty, regular qty, regular quantity, normal qty, nonfoil qty, nonfoil quantity, quantity,
     qty, count, amount, copies, quantity x, card count, quantity owned, total qty, total quantity,
     owned, have, anzahl, menge, quantite, cantidad, quantidade, quantita`,
  ),
  foilQuantity: keysOf('foil qty, foil quantity, foil count, quantity foil, qty foil'),
  cardId: keysOf('scryfall id, scryfall uuid, card id, id, uuid'),
  set: keysOf(
    `set code, edition code, expansion code, set id, set abbreviation, code, set, edition,
     expansion, set name, edition name, expansion name`,
  ),
  collectorNumber: keysOf(
    `collector number, collectors number, collector no, collector num, collector, card number,
     card no, set number, number, num, no, cn`,
  ),
  foil: keysOf(
    'foil, is foil, finish, printing, premium, foiling, etched, is etched, foil variant',
  ),
  condition: keysOf('condition, card condition, cond, grade, quality, zustand, etat'),
  tags: keysOf('tags, tag, labels, label'),
  folder: keysOf('binder name, folder name, list name, binder, folder, location, box'),
  folderKind: keysOf('binder type, list type, folder type'),
  proxy: keysOf('proxy, is proxy'),
  board: keysOf('board, section, zone, category, categories'),
  sideboarded: keysOf('sideboarded, sideboard, is sideboard'),
  exportedBy: keysOf('exported by'),
};
export type Field = keyof typeof COLUMNS;

const FIVE_GRADES = meanings<Condition>({
  NM: 'nm, near mint, mint, m, mt, nm-m, nm/mint, near mint/mint, mint/near mint, m/nm',
  LP: `lp, lightly played, light played, light play, good (lightly played), slightly played, sp,
       sl, excellent, ex, good, gd`,
  MP: 'mp, moderately played, moderate play, played, pl',
  HP: 'hp, heavily played, heavy play, heavy played',
  DMG: 'dmg, damaged, d, dm, poor, po',
});

/** The European scale has two grades above "light played", which moves the rest down. */
const SEVEN_GRADES = new Map([
  ...FIVE_GRADES,
  ...meanings<Condition>({MP: 'light played', HP: 'played'}),
]);

/** Columns that only apps with the seven grades write: ManaBox, then Dragon Shield. */
const SEVEN_GRADE_COLUMNS = keysOf(
  'manabox id, binder type, price bought, date bought, single current price',
);

export const gradesFor = (columnKeys: readonly string[]): Map<string, Condition> =>
  columnKeys.some(key => SEVEN_GRADE_COLUMNS.includes(key)) ? SEVEN_GRADES : FIVE_GRADES;

const ANSWERS = meanings({
  yes: 'yes, y, true, t, 1, x, ✓, ✔, ja, oui, si, wahr, vrai, verdadero, proxy',
  no: ', -, no, n, false, 0, none, n/a, nein, non, falsch, faux, falso',
});

export const isYes = (cell: string): boolean => ANSWERS.get(aliasKey(cell)) === 'yes';

const FINISHES = meanings({
  yes: 'f, e, f-etch, f-pre, premium',
  no: 'normal, regular, standard, plain, nf, nonfoil, not foil, no foil, unfoiled',
});

/** Etched and the named foils ("Gilded Foil") are all foil. Null when the word is unknown. */
export const foilOf = (cell: string): boolean | null => {
  const key = aliasKey(cell);
  const answer = FINISHES.get(key) ?? ANSWERS.get(key);
  if (answer) {
    return answer === 'yes';
  }
  return /foil|etched/.test(key) ? !key.includes('nonfoil') : null;
};

export const NOT_OWNED_FOLDERS = keysOf('list, wishlist, want list, wants');

/** `group` is a heading within a board, such as "Creatures". */
export type Section = 'main' | 'side' | 'companion' | 'maybe' | 'tokens' | 'about' | 'group';

export const SECTIONS = meanings<Section>({
  main: `deck, main, main deck, mainboard, decklist, mazo, mazzo, デッキ, 덱, Колода, commander,
         commanders, comandante, commandant, kommandeur, 統率者, 사령관, Командир, 指挥官,
         oathbreaker, signature spell`,
  side: `sideboard, side, sb, side deck, sideboard cards, banquillo, reserva, réserve, サイドボード,
         사이드보드, Резерв, 备牌, attractions, stickers, contraptions`,
  companion:
    'companion, compañero, companheiro, compagno, compagnon, gefährte, 相棒, 동료, Компаньон, 伙伴',
  maybe: 'maybeboard, maybe, considering, acquireboard',
  tokens: 'tokens, tokens & extras',
  about: 'about, metadata',
  group: `creature, creatures, instant, instants, sorcery, sorceries, artifact, artifacts,
          enchantment, enchantments, planeswalker, planeswalkers, battles, land, lands, spells,
          other spells, instants and sorceries, other, cards, cards total, total`,
});

/** Set codes of shops and older exports that the card data does not list. */
export const SET_CODES = new Map([
  ['list', 'plst'],
  ['plist', 'plst'],
  ['mb1', 'plst'],
  ['1e', 'lea'],
  ['2e', 'leb'],
  ['2u', '2ed'],
  ['3e', '3ed'],
]);
