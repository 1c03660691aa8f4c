import type {Database} from '../database/connection';
import {countCards, nearestNames} from '../database/search';
import {filterLabel} from '../domain/filterWords';
import type {SearchQuery} from '../domain/search/query';
import {parseTerms} from '../domain/search/terms';

interface Candidate {
  label: string;
  query: SearchQuery;
}

/** A looser search, and how many cards it finds. */
interface WayOut extends Candidate {
  count: number;
}

export interface WaysOut {
  /** For words that look misspelt. */
  nearNames: Candidate[];
  /** Most cards first. */
  drops: WayOut[];
}

/** Each costs a count, and pasted text can hold hundreds of terms. */
const MOST_TRIED = 20;
const MOST_SHOWN = 4;

const counted = async (db: Database, candidates: Candidate[]): Promise<WayOut[]> => {
  const ways: WayOut[] = [];
  for (const candidate of candidates.slice(0, MOST_TRIED)) {
    ways.push({...candidate, count: await countCards(db, candidate.query)});
  }
  return ways.filter(way => way.count > 0);
};

const joined = (parts: string[]): string =>
  parts
    .map(part => part.trim())
    .filter(Boolean)
    .join(' ');

/** For a search that finds nothing: the names that were probably meant, and what to drop. */
export const findWaysOut = async (db: Database, query: SearchQuery): Promise<WaysOut> => {
  const {text = '', filters = []} = query;
  const parsed = parseTerms(text);
  const words = parsed.text.trim();
  const terms = parsed.terms.map(term => term.source);
  const isNarrowed = filters.length + terms.length > 0;

  const candidates: Candidate[] = [
    ...(query.extras
      ? []
      : [{label: 'Include tokens and extras', query: {...query, extras: true}}]),
    ...filters.map(filter => ({
      label: `Drop ${filterLabel(filter)}`,
      query: {...query, filters: filters.filter(other => other !== filter)},
    })),
    ...[...new Set(terms)].map(term => ({
      label: `Drop ${term}`,
      query: {...query, text: joined(` ${text} `.split(` ${term} `))},
    })),
  ];
  const drops = (await counted(db, candidates)).sort((a, b) => b.count - a.count);

  // No single filter is to blame, so either several are, or the words.
  if (drops.length === 0 && isNarrowed) {
    const bigger: Candidate[] = [
      {label: 'Drop every filter', query: {...query, text: words, filters: []}},
    ];
    if (words !== '') {
      bigger.push({label: 'Drop the words', query: {...query, text: joined(terms), filters}});
    }
    drops.push(...(await counted(db, bigger)));
  }

  const isMisspelt = words !== '' && (await countCards(db, {text: words, extras: true})) === 0;
  const names = isMisspelt ? await nearestNames(db, words) : [];
  return {
    nearNames: names.slice(0, MOST_SHOWN).map(name => ({
      label: name,
      query: {...query, text: joined([name, ...terms])},
    })),
    drops: drops.slice(0, MOST_SHOWN),
  };
};
