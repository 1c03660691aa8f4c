import {useState} from 'react';
import BreakdownPanels from '../../components/collection/BreakdownPanels';
import NothingOwned from '../../components/collection/NothingOwned';
import ScopeSwitch from '../../components/collection/ScopeSwitch';
import EmptyState from '../../components/EmptyState';
import Loaded from '../../components/Loaded';
import ScrollPage from '../../components/ScrollPage';
import {isNarrowing} from '../../domain/collection';
import {useBreakdown} from '../../hooks/useCollection';
import {filterOfView, useCollectionView} from '../../stores/collectionView';

const CollectionStatsScreen = () => {
  const filter = filterOfView(useCollectionView());
  const [isWhole, setWhole] = useState(false);
  const isFiltered = isNarrowing(filter) && !isWhole;
  const query = useBreakdown(isFiltered ? filter : {});
  return (
    <ScrollPage tabIndex={0}>
      <ScopeSwitch label="Stats for" filter={filter} isWhole={isWhole} onChange={setWhole} />
      <Loaded query={query}>
        {breakdown => {
          if (breakdown.totals.entries > 0) {
            return <BreakdownPanels breakdown={breakdown} />;
          }
          return isFiltered ? (
            <EmptyState
              icon="filter-remove-outline"
              title="No copies match"
              hint="Choose Whole collection, or go back and change the filter."
            />
          ) : (
            <NothingOwned />
          );
        }}
      </Loaded>
    </ScrollPage>
  );
};

export default CollectionStatsScreen;
