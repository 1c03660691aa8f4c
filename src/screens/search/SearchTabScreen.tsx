import {useNavigation, useScrollToTop} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {Keyboard, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import CardResults from '../../components/search/CardResults';
import FiltersButton from '../../components/search/FiltersButton';
import FiltersSheet from '../../components/search/FiltersSheet';
import type {ResultListRef} from '../../components/search/ResultList';
import SampleNotice from '../../components/search/SampleNotice';
import SearchChips from '../../components/search/SearchChips';
import SearchTools from '../../components/search/SearchTools';
import TermHints from '../../components/search/TermHints';
import SearchField from '../../components/SearchField';
import Toolbar from '../../components/Toolbar';
import type {CardSummary} from '../../domain/card';
import type {Filter, SearchQuery} from '../../domain/search/query';
import {parseTerms} from '../../domain/search/terms';
import {readDetailAhead} from '../../hooks/useCardDetail';
import {useCardCount} from '../../hooks/useCardSearch';
import {startAdding} from '../../stores/adding';
import {changeSearch, replaceSearch, useSearch} from '../../stores/search';
import {rememberSearch} from '../../stores/searchHistory';
import {makeStyles, space} from '../../theme';

/** Under a set or artist filter the row's printing is the user's choice; else it is only the newest. */
const picksPrinting = ({text = '', filters = []}: SearchQuery): boolean =>
  [...filters, ...parseTerms(text).filters].some(
    filter => (filter.field === 'set' || filter.field === 'artist') && filter.mode !== 'exclude',
  );

const useCountWith = (filters: Filter[]): number | undefined => {
  const {text, extras} = useSearch();
  return useCardCount({text, extras, filters});
};

const rememberCurrent = (): void => rememberSearch(useSearch.getState());

const handleApply = (filters: Filter[]): void => {
  changeSearch({filters});
  rememberCurrent();
};

const handleLongPress = ({id}: CardSummary): void => {
  rememberCurrent();
  void startAdding('menu', id, picksPrinting(useSearch.getState()));
};

const SearchTabScreen = () => {
  const styles = useStyles();
  const navigation = useNavigation();
  const {top} = useSafeAreaInsets();
  const query = useSearch();
  const [isFiltering, setIsFiltering] = useState(false);
  const list = useRef<ResultListRef>(null);
  useScrollToTop(list);

  const handleFilter = useCallback(() => setIsFiltering(true), []);
  const handlePress = useCallback(
    ({id}: CardSummary): void => {
      Keyboard.dismiss();
      rememberCurrent();
      const picked = picksPrinting(useSearch.getState());
      navigation.navigate('Card', {cardId: id, ...(picked && {picked})});
    },
    [navigation],
  );

  return (
    <View style={styles.screen}>
      <View style={[styles.statusBar, {height: top + space.xs}]} />
      <Toolbar
        below={
          <>
            <TermHints text={query.text} />
            <SearchChips />
          </>
        }>
        <SearchField
          label="Search cards"
          placeholder="Card name or rules text"
          value={query.text}
          spellCheck={false}
          onChangeText={text => changeSearch({text})}
          onSubmitEditing={rememberCurrent}
          style={styles.field}
        />
        <FiltersButton count={query.filters.length} onPress={handleFilter} />
      </Toolbar>
      <SampleNotice />
      <CardResults
        query={query}
        listRef={list}
        tools={<SearchTools />}
        onPress={handlePress}
        onPressIn={readDetailAhead}
        onLongPress={handleLongPress}
        onChangeQuery={replaceSearch}
      />
      {isFiltering && (
        <FiltersSheet
          offersOwnership
          filters={query.filters}
          useCount={useCountWith}
          onApply={handleApply}
          onClosed={() => setIsFiltering(false)}
        />
      )}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  screen: {flex: 1},
  statusBar: {backgroundColor: colors.surface},
  field: {flex: 1, marginRight: space.xs},
}));

export default SearchTabScreen;
