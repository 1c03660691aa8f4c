import {memo} from 'react';
import {searchLabel} from '../../domain/filterWords';
import {spokenText} from '../../domain/mana';
import type {SearchQuery} from '../../domain/search/query';
import {FIRST_EXAMPLES} from '../../domain/searchExamples';
import {changeSearch, replaceSearch, useSearch} from '../../stores/search';
import {useSearchHistory, type SavedSearch} from '../../stores/searchHistory';
import Chip from '../Chip';
import ChipGroup from '../ChipGroup';
import Icon from '../Icon';
import ActiveFilters from './ActiveFilters';

const OF_EACH = 6;
const LONGEST_NAME = 32;
const ICONS = {Saved: 'bookmark', Recent: 'history', Try: 'lightbulb-outline'} as const;

interface Shortcut extends SavedSearch {
  kind: keyof typeof ICONS;
}

const shortcutTo = (query: SearchQuery, kind: Shortcut['kind']): Shortcut => ({
  name: searchLabel(query),
  query,
  kind,
});

/** A symbol counts as one letter, and is never cut in two. */
const shortened = (name: string): string => {
  const letters = name.match(/\{[^{}\s]{1,8}\}|./gu) ?? [];
  return letters.length > LONGEST_NAME ? `${letters.slice(0, LONGEST_NAME).join('')}…` : name;
};

/** Under the search box: the filters in force or, before any search, ones to start from. */
const SearchChips = () => {
  const filters = useSearch(query => query.filters);
  const extras = useSearch(query => query.extras);
  const hasText = useSearch(query => query.text !== '');
  const {recent, saved} = useSearchHistory();

  if (hasText || extras || filters.length > 0) {
    return (
      <ActiveFilters filters={filters} onChange={rest => changeSearch({filters: rest})}>
        {extras && (
          <Chip
            label="With extras"
            spokenLabel="Remove With extras"
            fill="accent"
            trailingIcon="close"
            onPress={() => changeSearch({extras: false})}
          />
        )}
      </ActiveFilters>
    );
  }
  const earlier = [
    ...saved.slice(0, OF_EACH).map(search => ({...search, kind: 'Saved' as const})),
    ...recent.slice(0, OF_EACH).map(query => shortcutTo(query, 'Recent')),
  ];
  const shortcuts =
    earlier.length > 0 ? earlier : FIRST_EXAMPLES.map(text => shortcutTo({text}, 'Try'));
  return (
    <ChipGroup scrolls>
      {shortcuts.map(({name, query, kind}, index) => (
        <Chip
          key={index}
          label={shortened(name)}
          symbols
          spokenLabel={`${kind}: ${spokenText(name)}`}
          leading={<Icon name={ICONS[kind]} size={16} />}
          onPress={() => replaceSearch(query)}
        />
      ))}
    </ChipGroup>
  );
};

export default memo(SearchChips);
