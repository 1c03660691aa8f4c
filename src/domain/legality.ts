/** Best first. */
export const LEGALITY_STATUSES = ['legal', 'restricted', 'banned', 'not_legal'] as const;
export type LegalityStatus = (typeof LEGALITY_STATUSES)[number];

/** The catalogue stores a card's legality as one of these letters per format. */
export const LEGALITY_LETTERS: Record<LegalityStatus, string> = {
  legal: 'L',
  restricted: 'R',
  banned: 'B',
  not_legal: 'N',
};
export const UNKNOWN_LEGALITY_LETTER = '?';

export const statusOfLetter = (letter: string | null | undefined): LegalityStatus | null =>
  LEGALITY_STATUSES.find(status => LEGALITY_LETTERS[status] === letter) ?? null;

export const STATUS_NAMES: Record<LegalityStatus, string> = {
  legal: 'Legal',
  restricted: 'Restricted',
  banned: 'Banned',
  not_legal: 'Not legal',
};

/** Most played first. Formats come from the data, so one that is not listed here still shows. */
const FORMAT_NAMES = new Map([
  ['standard', 'Standard'],
  ['pioneer', 'Pioneer'],
  ['modern', 'Modern'],
  ['commander', 'Commander'],
  ['legacy', 'Legacy'],
  ['vintage', 'Vintage'],
  ['pauper', 'Pauper'],
  ['historic', 'Historic'],
  ['timeless', 'Timeless'],
  ['alchemy', 'Alchemy'],
  ['brawl', 'Brawl'],
  ['standardbrawl', 'Standard Brawl'],
  ['competitivebrawl', 'Competitive Brawl'],
  ['historicbrawl', 'Historic Brawl'],
  ['explorer', 'Explorer'],
  ['duel', 'Duel Commander'],
  ['paupercommander', 'Pauper Commander'],
  ['oathbreaker', 'Oathbreaker'],
  ['premodern', 'Premodern'],
  ['oldschool', 'Old School'],
  ['penny', 'Penny Dreadful'],
  ['gladiator', 'Gladiator'],
  ['predh', 'PreDH'],
  ['tlr', 'Tiny Leaders'],
  ['future', 'Future Standard'],
]);
const FORMAT_ORDER = [...FORMAT_NAMES.keys()];

export const formatName = (format: string): string =>
  FORMAT_NAMES.get(format) ?? format.charAt(0).toUpperCase() + format.slice(1);

const formatRank = (format: string): number =>
  FORMAT_NAMES.has(format) ? FORMAT_ORDER.indexOf(format) : FORMAT_ORDER.length;

export const byFormatPopularity = (a: string, b: string): number =>
  formatRank(a) - formatRank(b) || a.localeCompare(b);
