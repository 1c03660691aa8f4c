import {useState} from 'react';
import {StyleSheet} from 'react-native';
import type {Filter} from '../../domain/search/query';
import {useTotals} from '../../hooks/useCollection';
import {changeView, filterOfView, useCollectionView} from '../../stores/collectionView';
import ActiveFilters from '../search/ActiveFilters';
import FiltersButton from '../search/FiltersButton';
import FiltersSheet from '../search/FiltersSheet';
import TermHints from '../search/TermHints';
import SearchField from '../SearchField';
import Toolbar from '../Toolbar';
import TagStrip from './TagStrip';

const useCopiesCount = (cardFilters: Filter[]): number | undefined =>
  useTotals(filterOfView({...useCollectionView(), cardFilters}))?.copies;

const setCardFilters = (cardFilters: Filter[]): void => changeView({cardFilters});

/** Everything that narrows the collection: text, card filters and tags. */
const CollectionToolbar = () => {
  const text = useCollectionView(view => view.text);
  const cardFilters = useCollectionView(view => view.cardFilters);
  const [isFiltering, setFiltering] = useState(false);
  return (
    <>
      <Toolbar
        below={
          <>
            <TermHints text={text} />
            <TagStrip />
            <ActiveFilters filters={cardFilters} onChange={setCardFilters} />
          </>
        }>
        <SearchField
          label="Search your collection"
          value={text}
          onChangeText={typed => changeView({text: typed})}
          style={styles.field}
        />
        <FiltersButton count={cardFilters.length} onPress={() => setFiltering(true)} />
      </Toolbar>
      {isFiltering && (
        <FiltersSheet
          filters={cardFilters}
          useCount={useCopiesCount}
          onApply={setCardFilters}
          onClosed={() => setFiltering(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({field: {flex: 1}});

export default CollectionToolbar;
