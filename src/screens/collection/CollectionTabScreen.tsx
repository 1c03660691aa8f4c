import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import BulkBar from '../../components/collection/BulkBar';
import CollectionHeader from '../../components/collection/CollectionHeader';
import CollectionToolbar from '../../components/collection/CollectionToolbar';
import EntryList from '../../components/collection/EntryList';
import SelectingHeader from '../../components/collection/SelectingHeader';
import Loaded from '../../components/Loaded';
import {isNarrowing, type Selection} from '../../domain/collection';
import {useCollectionPage, useOwnedCardIds} from '../../hooks/useCollection';
import {useFreshPrices} from '../../hooks/useFreshPrices';
import {filterOfView, useCollectionSort, useCollectionView} from '../../stores/collectionView';

const CollectionTabScreen = () => {
  const filter = filterOfView(useCollectionView());
  const sort = useCollectionSort(state => state.sort);
  const {query, loadMore} = useCollectionPage(filter, sort);
  const [selection, setSelection] = useState<Selection | null>(null);
  const page = query.data;
  const isEmpty = page?.totals.entries === 0 && !isNarrowing(page.filter);
  // After the first page, which should not wait in the database's queue behind this.
  useFreshPrices(useOwnedCardIds(useIsFocused() && page !== undefined));

  return (
    <View style={styles.fill}>
      {selection ? (
        <SelectingHeader selection={selection} onChange={setSelection} />
      ) : (
        <CollectionHeader isEmpty={isEmpty} />
      )}
      {(!isEmpty || isNarrowing(filter)) && <CollectionToolbar />}
      <View style={styles.fill}>
        <Loaded query={query}>
          {shown => (
            <EntryList
              page={shown}
              selection={selection}
              onSelect={setSelection}
              onEndReached={loadMore}
            />
          )}
        </Loaded>
      </View>
      {selection && page && (
        <BulkBar filter={page.filter} selection={selection} onDone={() => setSelection(null)} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({fill: {flex: 1}});

export default CollectionTabScreen;
