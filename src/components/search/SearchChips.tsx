import {memo} from 'react';
import {searchLabel} from '../../domain/filterWords';
import {changeSearch, replaceSearch, useSearch} from '../../stores/search';
import {useSearchHistory} from '../../stores/searchHistory';
import Chip from '../Chip';
import ChipGroup from '../ChipGroup';
import Icon from '../Icon';
import ActiveFilters from './ActiveFilters';

const OF_EACH = 6;

/** Under the search box: the filters in force or, before any search, earlier searches. */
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
  const shortcuts = [
    ...saved.slice(0, OF_EACH).map(search => ({...search, isSaved: true})),
    ...recent.slice(0, OF_EACH).map(query => ({name: searchLabel(query), query, isSaved: false})),
  ];
  return (
    shortcuts.length > 0 && (
      <ChipGroup scrolls>
        {shortcuts.map(({name, query, isSaved}, index) => (
          <Chip
            key={index}
            label={name}
            spokenLabel={`${isSaved ? 'Saved' : 'Recent'}: ${name}`}
            leading={<Icon name={isSaved ? 'bookmark' : 'history'} size={16} />}
            onPress={() => replaceSearch(query)}
          />
        ))}
      </ChipGroup>
    )
  );
};

export default memo(SearchChips);
