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
    `english name, card en, card name, name, card, product name, item name, card title, title, cards,
     simple name, kartenname, karte, nom, nombre, nome, carta, carte`,
  ),
  simpleName: keysOf('simple name'),
  quantity: keysOf(
    `reg qty, regular qty, regular quantity, normal qty, nonfoil qty, nonfoil quantity, quantity,
     qty, count, amount, copies, quantity x, card count, quantity owned, total qty, total quantity,
     owned, have, anzahl, menge, quantite, cantidad, quantidade, quantita, qte, qtd`,
  ),
  /** TCGplayer's count is a stock and an addition to it, and its app fills in only the second. */
  addedQuantity: keysOf('add to quantity'),
  /** Shops count four copies that are sold together as one. */
  playset: keysOf('playset, is playset'),
  foilQuantity: keysOf(
    'foil qty, foil quantity, foil count, quantity foil, qty foil, special foil count, etched qty',
  ),
  cardId: keysOf('scryfall id, scryfall uuid, json id, card id, id, uuid'),
  set: keysOf(
    `set code, edition code, expansion code, set id, set abbreviation, code, exp, set, edition,
     expansion, set name, edition name, expansion name, exp name, card set,
     edicao sigla, edicao en, edicao, edicion, edizione, espansione, erweiterung`,
  ),
  collectorNumber: keysOf(
    `collector number, collectors number, collector no, collector num, collector, card number,
     card no, set number, print number, number, num, no, cn`,
  ),
  foil: keysOf(
    `foil, is foil, finish, card finish, printing, premium, foiling, etched, is etched,
     foil variant, foil/reverse`,
  ),
  /** Free words about a copy, of which only a finish and "proxy" count: "signed/foil". */
  traits: keysOf('extras, variant, variance, treatment, modifier'),
  condition: keysOf(
    `condition, card condition, cond, grade, quality, zustand, etat, qualidade, condicion,
     condizione`,
  ),
  tags: keysOf('tags, tag, labels, label'),
  folder: keysOf(
    'binder name, folder name, list name, portfolio name, binder, folder, location, box',
  ),
  ownership: keysOf('binder type, list type, folder type, status'),
  proxy: keysOf('proxy, is proxy'),
  /** Columns in which apps for many games name the game. */
  game: keysOf('game, product line, category, collection'),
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

const OTHER_GAMES = new RegExp(
  `^(pok$|ygo$|${keysOf(
    `pokemon, yu-gi-oh, lorcana, disney lorcana, one piece, flesh and blood, flesh & blood, digimon,
     dragon ball, star wars, riftbound, weiss schwarz, cardfight, final fantasy tcg, union arena,
     sorcery contested realm, gundam`,
  ).join('|')})`,
);

/** Such a card can bear the name of one of ours, as Yu-Gi-Oh's Fissure does. */
export const isOtherGame = (cell: string): boolean => OTHER_GAMES.test(aliasKey(cell));

/** `group` is a heading within a board, such as "Creatures". */
export type Section = 'main' | 'side' | 'companion' | 'maybe' | 'tokens' | 'about' | 'group';

// No word here may be a card's name, or a line such as "1 Acquire" would be taken for a heading.
export const SECTIONS = meanings<Section>({
  main: `deck, main, main deck, mainboard, decklist, mazo, mazzo, デッキ, 덱, Колода, commander,
         commanders, comandante, commandant, kommandeur, 統率者, 사령관, Командир, 指挥官,
         oathbreaker, signature spell`,
  side: `sideboard, side, sb, side deck, sideboard cards, banquillo, reserva, réserve, サイドボード,
         사이드보드, Резерв, 备牌, attractions, stickers, contraptions, outside,
         outside the game, wishboard`,
  companion:
    'companion, compañero, companheiro, compagno, compagnon, gefährte, 相棒, 동료, Компаньон, 伙伴',
  maybe: 'maybeboard, maybe, considering, acquireboard, scratchpad',
  tokens: 'tokens, tokens & extras',
  about: 'about, metadata',
  group: `creature, creatures, instant, instants, sorcery, sorceries, artifact, artifacts,
          enchantment, enchantments, planeswalker, planeswalkers, battles, land, lands, spells,
          other spells, instants and sorceries, instants and sorc., other, cards, cards total,
          total, name, card name`,
});

/** What a table's Board column can hold. */
export const BOARD_CELLS = new Map([...SECTIONS, ...meanings<Section>({maybe: 'acquire'})]);

/** Forge's headings for what is kept beside a deck. Without brackets, they are cards or categories. */
export const EXTRA_DECK_HEADING = /^\[(avatar|planes|schemes|conspiracy|dungeon)\]$/i;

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
  [/^(gk\d)_.*|^dd3_(\w{3})$/, '$1$2'],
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
