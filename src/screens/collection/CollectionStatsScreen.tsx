import {useState} from 'react';
import AppText from '../../components/AppText';
import BreakdownPanels from '../../components/collection/BreakdownPanels';
import NothingOwned from '../../components/collection/NothingOwned';
import EmptyState from '../../components/EmptyState';
import Loaded from '../../components/Loaded';
import ScrollPage from '../../components/ScrollPage';
import Segmented from '../../components/Segmented';
import {isNarrowing} from '../../domain/collection';
import {searchLabel} from '../../domain/filterWords';
import {useBreakdown} from '../../hooks/useCollection';
import {filterOfView, useCollectionView} from '../../stores/collectionView';

const SCOPES = [
  {value: false, label: 'Current filter'},
  {value: true, label: 'Whole collection'},
];

const CollectionStatsScreen = () => {
  const filter = filterOfView(useCollectionView());
  const [isWhole, setWhole] = useState(false);
  const isFiltered = isNarrowing(filter) && !isWhole;
  const query = useBreakdown(isFiltered ? filter : {});
  return (
    <ScrollPage tabIndex={0}>
      {isNarrowing(filter) && (
        <Segmented label="Stats for" options={SCOPES} value={isWhole} onChange={setWhole} />
      )}
      {isFiltered && (
        <AppText variant="secondary">
          {[filter.untagged && 'Untagged', searchLabel(filter)].filter(Boolean).join(' · ')}
        </AppText>
      )}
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
