// SQL that the catalogue's readers share. Aliases: p printing, c card, s set, q price quote.

/** Finds printing `p` by the id in an SQL expression, through its index. */
export const printingIs = (idExpression: string): string =>
  `substr(p.id, 1, 6) = substr(${idExpression}, 1, 6) AND p.id = ${idExpression}`;

/** The printings `p` of card `c`. In key order they are newest first. */
export const PRINTINGS_OF_CARD =
  'p.printing_key BETWEEN c.newest_printing AND c.newest_printing + c.printing_count - 1';

/** Joins a user's row to its card. A card that the catalogue lacks leaves nulls. */
export const joinCard = (idExpression: string): string => `
  LEFT JOIN cat.printings p ON ${printingIs(idExpression)}
  LEFT JOIN cat.cards c ON c.card_key = p.card_key
  LEFT JOIN cat.sets s ON s.code = p.set_code`;

/** The columns of a `CardSummary`. After `joinCard`, a missing card reads as an unknown one. */
export const summaryColumns = (idExpression: string = 'p.id'): string => `
  ${idExpression} AS id, coalesce(c.oracle_id, ${idExpression}) AS oracleId,
  coalesce(c.name, 'Unknown card') AS name, coalesce(c.mana_cost, '') AS manaCost,
  coalesce(c.type_line, '') AS typeLine, coalesce(p.set_code, '') AS setCode,
  coalesce(s.name, '') AS setName, coalesce(s.icon, '') AS setIcon,
  coalesce(p.collector_number, '') AS collectorNumber, coalesce(p.rarity, 'common') AS rarity`;

/** Joins the price that the API last gave, unless the catalogue's own is newer. */
export const JOIN_QUOTE = `
  LEFT JOIN price_quotes q ON q.card_id = p.id AND q.as_of >= (SELECT prices_as_of FROM cat.meta)`;

// After JOIN_QUOTE: a printing's current prices in cents, null when it has none, and their date.
export const PLAIN_CENTS = 'iif(q.card_id IS NULL, p.price_cents, q.price_cents)';
export const FOIL_CENTS = 'iif(q.card_id IS NULL, p.foil_price_cents, q.foil_price_cents)';
export const PRICE_DATE = 'coalesce(q.as_of, (SELECT prices_as_of FROM cat.meta))';

/** The price that a card shows when no finish is chosen. Search filters and sorts go by it. */
export const SHOWN_CENTS = `coalesce(${PLAIN_CENTS}, ${FOIL_CENTS})`;

export const unitCents = (foilExpression: string): string =>
  `iif(${foilExpression}, ${FOIL_CENTS}, ${PLAIN_CENTS})`;
