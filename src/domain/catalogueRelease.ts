/** What decides between two catalogues. */
export interface Edition {
  version: string;
  schema: number;
  /** ISO 8601. */
  updatedAt: string;
  sample: boolean;
}

const DAY_MS = 24 * 60 * 60 * 1000;

/** Sorts by worth: real cards after sample ones, then newer after older. */
const rankOf = ({sample, updatedAt}: Edition): string =>
  `${sample ? 0 : 1}-${String(Date.parse(updatedAt)).padStart(15, '0')}`;

const prefixFor = (schema: number): string => `schema${schema}-`;

/** The name says all that start-up needs, so no record beside the files can disagree with them. */
export const fileNameOf = (edition: Edition): string =>
  `${prefixFor(edition.schema)}${rankOf(edition)}.sqlite`;

/** The names of one schema's files, best first. */
export const bestFirst = (names: readonly string[], schema: number): string[] =>
  names
    .filter(name => name.startsWith(prefixFor(schema)))
    .sort()
    .reverse();

export type Verdict = 'take' | 'upToDate' | 'needsNewerApp';

export const judgeOffer = (held: Edition, offered: Edition): Verdict => {
  if (offered.version === held.version || rankOf(offered) <= rankOf(held)) {
    return 'upToDate';
  }
  if (offered.schema === held.schema) {
    return 'take';
  }
  return offered.schema > held.schema ? 'needsNewerApp' : 'upToDate';
};

/** Daily, once the catalogue is a day old. Sample cards are only waiting to be replaced. */
export const isCheckDue = (held: Edition, lastCheckedAt: number, now: number): boolean => {
  // A time in the future comes from a clock that was wrong, and must not put checks off for good.
  const isADayAway = (time: number): boolean => Math.abs(now - time) > DAY_MS;
  return held.sample || (isADayAway(Date.parse(held.updatedAt)) && isADayAway(lastCheckedAt));
};
