import {createHash} from 'node:crypto';
import {FACE_SEPARATOR} from '../../../src/domain/card';
import type {BulkCard, BulkSet} from '../bulkFormat';
import {WRITTEN_CARDS} from './cards';
import {BASIC_LANDS, CYCLE_CARDS} from './cycles';
import {designsOf, type Design} from './notation';

export const SAMPLE_SETS: BulkSet[] = [
  ['zfd', 'First Harbour', 'core', '2002-07-12'],
  ['zmw', 'Mirewood', 'expansion', '2011-09-30'],
  ['zvo', 'Far Voyages', 'planechase', '2012-06-01'],
  ['zgl', 'Ten Guildhalls', 'expansion', '2018-10-05'],
  ['zun', 'Unmoored', 'funny', '2019-04-01'],
  ['zma', 'Harbour Masters', 'masters', '2022-07-08'],
  ['zcm', 'Admirals of Carrow', 'commander', '2024-06-14'],
  ['zth', 'Thunderhead', 'expansion', '2025-02-07'],
  ['tzth', 'Thunderhead Tokens', 'token', '2025-02-07', 'zth'],
  ['pzth', 'Thunderhead Promos', 'promo', '2025-02-01', 'zth'],
  ['yzth', 'Alchemy: Thunderhead', 'alchemy', '2025-03-04', 'zth'],
  ['zgd', 'Gilded Keepsakes', 'memorabilia', '2025-11-28'],
].map(([code, name, type, date, parent]) => ({
  code: code!,
  name: name!,
  set_type: type!,
  released_at: date,
  parent_set_code: parent,
}));

const ARTISTS = ['Studio Heron', 'The Tidal Press', 'Atelier Brûlé', 'Northlight Workshop'];

/** The sets that print a card again, and what differs there. */
const REPRINTS: Record<string, [set: string, changes?: Partial<BulkCard>][]> = {
  'Lightning Tithe': [['zfd'], ['zma', {rarity: 'uncommon'}], ['pzth', {rarity: 'rare'}]],
  'Read the Clouds': [['zmw'], ['yzth']],
  'Pearl of the First Tide': [['zfd', {rarity: 'rare'}], ['zgd']],
  'Sundial Ring': [['zfd'], ['zma', {finishes: ['etched'], prices: {usd_etched: '12.00'}}]],
  'Mother Tadpole': [['zma', {flavor_name: 'The Frog Queen of Carrow'}]],
  'Brakka, Hill Thunder': [['pzth', {layout: 'reversible_card'}]],
  'Sink Without Trace': [['zma'], ['zcm']],
  'Gutter Leech': [['zmw']],
};

const PRICES: Record<string, BulkCard['prices']> = {
  'Lightning Kite': {usd: '1.25', usd_foil: '3.50'},
  'Cliffside Ox': {},
  'Bottled Lightning': {usd_foil: '8.00'},
  'Pearl of the First Tide': {usd: '1249.99'},
};

const RESTRICTIONS: Record<string, Record<string, string>> = {
  'Pearl of the First Tide': {vintage: 'restricted', legacy: 'banned', commander: 'banned'},
  'Sundial Ring': {vintage: 'restricted', legacy: 'banned'},
  'Tuning Fork': {modern: 'banned'},
};

/** Each format, by the year from which it takes sets. */
const FORMAT_YEARS = Object.entries({
  1993: 'legacy vintage commander duel oathbreaker pauper paupercommander penny tlr predh premodern oldschool',
  2003: 'modern',
  2012: 'pioneer',
  2017: 'historic timeless gladiator brawl competitivebrawl',
  2024: 'standard future standardbrawl alchemy',
}).flatMap(([year, formats]) => formats.split(' ').map(format => [format, year] as const));
const LAST_YEARS: Record<string, string> = {oldschool: '1995', premodern: '2004', predh: '2011'};

const digestOf = (text: string): string => createHash('sha256').update(text).digest('hex');

const idOf = (text: string): string =>
  digestOf(text).replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');

const legalitiesOf = (design: Design, set: BulkSet): Record<string, string> => {
  const allows = (format: string, firstYear: string): boolean =>
    !['funny', 'token', 'memorabilia', 'planechase'].includes(set.set_type) &&
    set.released_at! >= firstYear &&
    set.released_at! < (LAST_YEARS[format] ?? '9999') &&
    (!format.startsWith('pauper') || design.rarity === 'common') &&
    (set.set_type !== 'alchemy' || ['alchemy', 'historic', 'timeless'].includes(format)) &&
    (!['commander', 'masters'].includes(set.set_type) || firstYear === '1993');
  return Object.fromEntries(
    FORMAT_YEARS.map(([format, year]) => [
      format,
      allows(format, year) ? (RESTRICTIONS[design.name]?.[format] ?? 'legal') : 'not_legal',
    ]),
  );
};

const pricesOf = (design: Design, set: BulkSet, seed: number): BulkCard['prices'] => {
  const ceiling = {common: 40, uncommon: 150, rare: 900}[design.rarity] ?? 3000;
  const cents = 5 + (seed % ceiling);
  return ['alchemy', 'token'].includes(set.set_type)
    ? {}
    : (PRICES[design.name] ?? {usd: (cents / 100).toFixed(2), usd_foil: (cents / 40).toFixed(2)});
};

const print = (design: Design, set: BulkSet, number: number): BulkCard => {
  const id = idOf(`${set.code} ${design.layout} ${design.name}`);
  const seed = parseInt(id.slice(0, 6), 16);
  const {faces} = design;
  return {
    ...(faces.length === 1 ? faces[0] : {card_faces: faces}),
    id,
    oracle_id: idOf(`${design.layout} ${design.name}`),
    name: design.name,
    type_line: faces.map(face => face.type_line).join(FACE_SEPARATOR),
    layout: design.layout,
    cmc: design.manaValue,
    color_identity: design.identity,
    keywords: design.keywords,
    legalities: legalitiesOf(design, set),
    set: set.code,
    collector_number: String(number),
    rarity: design.rarity,
    artist: ARTISTS[seed % ARTISTS.length],
    digital: set.set_type === 'alchemy',
    finishes: ['nonfoil', 'foil'],
    prices: pricesOf(design, set, seed),
  };
};

export type PublishedCard = Omit<BulkCard, 'oracle_id' | 'cmc'> & Partial<BulkCard>;

/** As published, a reversible printing has the card twice, and its oracle id only on the faces. */
const reversed = (card: BulkCard): PublishedCard => ({
  ...card,
  name: [card.name, card.name].join(FACE_SEPARATOR),
  oracle_id: undefined,
  cmc: undefined,
  type_line: undefined,
  card_faces: [card, card].map(face => ({...face, layout: 'normal'})),
});

export const samplePrintings = (): PublishedCard[] => {
  const numbers = new Map<string, number>();
  const printIn = (code: string, design: Design, changes?: Partial<BulkCard>): PublishedCard => {
    numbers.set(code, (numbers.get(code) ?? 0) + 1);
    const set = SAMPLE_SETS.find(candidate => candidate.code === code)!;
    const card = {...print(design, set, numbers.get(code)!), ...changes};
    return card.layout === 'reversible_card' ? reversed(card) : card;
  };
  const firsts = Object.entries({...WRITTEN_CARDS, ...CYCLE_CARDS}).flatMap(([code, table]) =>
    designsOf(table).map(design => ({code, design})),
  );
  return [
    ...firsts.map(({code, design}) => printIn(code, design)),
    ...firsts.flatMap(({design}) =>
      (REPRINTS[design.name] ?? []).map(([code, changes]) => printIn(code, design, changes)),
    ),
    ...['zfd', 'zmw', 'zgl', 'zth'].flatMap(code =>
      designsOf(BASIC_LANDS).map(design => printIn(code, design)),
    ),
  ];
};
