import type {Database} from '../database/connection';
import {countCards, nearestNames, suggestValues} from '../database/search';
import {filterLabel} from '../domain/filterWords';
import {termOf} from '../domain/search/indexLayout';
import type {SearchQuery} from '../domain/search/query';
import {type ParsedTerms, parseTerms, withValue} from '../domain/search/terms';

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
  /** For terms whose value is only a part of one, such as `t:gob` or `s:kamigawa`. */
  fullTerms: WayOut[];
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

const withTermAs = (query: SearchQuery, term: string, replacement: string): SearchQuery => ({
  ...query,
  text: ` ${query.text} `.split(` ${term} `).join(` ${replacement} `).replace(/ +/g, ' ').trim(),
});

const completions = async (
  db: Database,
  query: SearchQuery,
  {source, filter}: ParsedTerms['terms'][number],
): Promise<Candidate[]> => {
  const {field} = filter;
  const isListed = field === 'type' || field === 'keyword' || field === 'set' || field === 'artist';
  if (!isListed || !('values' in filter) || filter.values.length > 1) {
    return [];
  }
  const typed = filter.values[0]!;
  const known = await suggestValues(db, field, typed);
  return known.some(({value}) => termOf(value) === termOf(typed))
    ? []
    : known.map(({value, label}) => {
        const term = withValue(source, value);
        return {
          label: field === 'set' ? `${term} (${label})` : term,
          query: withTermAs(query, source, term),
        };
      });
};

/** For a search that finds nothing: the names and terms that were probably meant, and what to drop. */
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
    ...terms.map(term => ({
      label: `Drop ${term}`,
      query: withTermAs(query, term, ''),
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

  const completed: Candidate[] = [];
  for (const term of parsed.terms) {
    completed.push(...(await completions(db, query, term)));
  }

  const isMisspelt = words !== '' && (await countCards(db, {text: words, extras: true})) === 0;
  const names = isMisspelt ? await nearestNames(db, words) : [];
  return {
    nearNames: names.slice(0, MOST_SHOWN).map(name => ({
      label: name,
      query: {...query, text: joined([name, ...terms])},
    })),
    fullTerms: (await counted(db, completed)).slice(0, MOST_SHOWN),
    drops: drops.slice(0, MOST_SHOWN),
  };
};
