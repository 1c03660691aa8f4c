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
  foilQuantity: keysOf(
    'foil qty, foil quantity, foil count, quantity foil, qty foil, special foil count, etched qty',
  ),
  cardId: keysOf('scryfall id, scryfall uuid, json id, card id, id, uuid'),
  set: keysOf(
    `set code, edition code, expansion code, set id, set abbreviation, code, exp, set, edition,
     expansion, set name, edition name, expansion name, exp name, card set`,
  ),
  collectorNumber: keysOf(
    `collector number, collectors number, collector no, collector num, collector, card number,
     card no, set number, number, num, no, cn`,
  ),
  foil: keysOf(
    `foil, is foil, finish, card finish, printing, premium, foiling, etched, is etched,
     foil variant`,
  ),
  /** Free words about a copy, of which only a finish and "proxy" count: "signed/foil". */
  traits: keysOf('extras, variant, variance, treatment, modifier'),
  condition: keysOf('condition, card condition, cond, grade, quality, zustand, etat'),
  tags: keysOf('tags, tag, labels, label'),
  folder: keysOf('binder name, folder name, list name, binder, folder, location, box'),
  ownership: keysOf('binder type, list type, folder type, status'),
  proxy: keysOf('proxy, is proxy'),
  board: keysOf('board, section, zone'),
  category: keysOf('category, categories'),
  sideboarded: keysOf('sideboarded, sideboard, is sideboard'),
  maybeboarded: keysOf('maybeboard'),
  exportedBy: keysOf('exported by'),
};
export type Field = keyof typeof COLUMNS;

const FIVE_GRADES = meanings<Condition>({
  NM: 'nm, near mint, mint, m, mt, nm-m, nm/mint, near mint/mint, mint/near mint, m/nm',
  LP: `lp, lightly played, light played, light play, good (lightly played), slightly played, sp,
       slighty played, sl, excellent, ex, good, gd`,
  MP: 'mp, moderately played, moderate play, played, pl, very good, vg',
  HP: 'hp, heavily played, heavy play, heavy played',
  DMG: 'dmg, damaged, d, dm, poor, po',
});

/** The European scale has two grades above "light played", which moves the rest down. */
const SEVEN_GRADES = new Map([
  ...FIVE_GRADES,
  ...meanings<Condition>({MP: 'light played, lp', HP: 'played, pl'}),
]);

/** Where apps disagree, columns that only they write say how to read the others. */
const TELLTALE_COLUMNS = meanings({
  // ManaBox, Dragon Shield, Cardmarket.
  sevenGrades: `manabox id, binder type, price bought, date bought, single current price, idproduct,
                idarticle`,
  // Card Castle and Cube Cobra have no quantity column.
  rowPerCopy: 'json id, color category',
  // UrzaGatherer's Count includes its foils.
  foilsInCount: 'special foil count',
});

export const hasHabit = (
  columnKeys: readonly string[],
  habit: 'sevenGrades' | 'rowPerCopy' | 'foilsInCount',
): boolean => columnKeys.some(key => TELLTALE_COLUMNS.get(key) === habit);

/** Undefined when the word is unknown. */
export const gradeOf = (word: string, columnKeys: readonly string[] = []): Condition | undefined =>
  (hasHabit(columnKeys, 'sevenGrades') ? SEVEN_GRADES : FIVE_GRADES).get(aliasKey(word));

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

/** Whether a name or a remark calls its card foil: "Opt (Surge Foil)", "signed/etchedFoil". */
export const mentionsFoil = (words: string): boolean =>
  /foil|etched/i.test(words) && !!foilOf(words);

export const NOT_OWNED = meanings({
  notOwned: 'list, wishlist, want list, wants, want, wanted, not owned, borrowed',
  proxy: 'proxied',
});

/** `group` is a heading within a board, such as "Creatures". */
export type Section = 'main' | 'side' | 'companion' | 'maybe' | 'tokens' | 'about' | 'group';

export const SECTIONS = meanings<Section>({
  main: `deck, main, main deck, mainboard, decklist, mazo, mazzo, デッキ, 덱, Колода, commander,
         commanders, comandante, commandant, kommandeur, 統率者, 사령관, Командир, 指挥官,
         oathbreaker, signature spell`,
  side: `sideboard, side, sb, side deck, sideboard cards, banquillo, reserva, réserve, サイドボード,
         사이드보드, Резерв, 备牌, attractions, stickers, contraptions, outside,
         outside the game`,
  companion:
    'companion, compañero, companheiro, compagno, compagnon, gefährte, 相棒, 동료, Компаньон, 伙伴',
  maybe: 'maybeboard, maybe, considering, acquireboard, acquire',
  tokens: 'tokens, tokens & extras',
  about: 'about, metadata',
  group: `creature, creatures, instant, instants, sorcery, sorceries, artifact, artifacts,
          enchantment, enchantments, planeswalker, planeswalkers, battles, land, lands, spells,
          other spells, instants and sorceries, other, cards, cards total, total`,
});

/**
 * Where a card's first category places it: "Maybeboard{noDeck},Ramp". As a category, "Tokens" holds
 * the cards that make them.
 */
export const sectionOfCategories = (categories: string): Section | undefined => {
  const first = categories.split(',')[0]!;
  const key = aliasKey(first.split('{')[0]!);
  const section = key === 'tokens' ? 'group' : SECTIONS.get(key);
  return first.includes('{noDeck}') && section !== 'side' ? 'maybe' : section;
};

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

/** Turns a shop's or a player's name for a set, in lower case, towards a code or the real name. */
export const SET_REWORDINGS: [RegExp, string][] = [
  [/^.* \((\w{3})\)$/, '$1'],
  [/^universes beyond: | (- .*|collectors|variants|foil|reprints|series)$|: extras$/g, ''],
  [/^commander: (.*)/, '$1 commander'],
  [/^promo pack: (.*)/, '$1 promos'],
  [/^(alpha|beta)( edition)?$/, 'limited edition $1'],
  [/^(unlimited|revised)$/, '$1 edition'],
  [/^([4-9])th edition$/, '$1ed'],
  [/^10th edition$/, '10e'],
  [/^sixth edition$/, '6ed'],
  [/^20(\d\d) core set$|^magic 20(\d\d) core set$/, 'm$1$2'],
];
