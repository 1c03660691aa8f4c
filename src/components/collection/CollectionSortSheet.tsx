import {COLLECTION_SORTS, type CollectionSort} from '../../domain/collection';
import {useCollectionSort} from '../../stores/collectionView';
import Icon from '../Icon';
import MenuRow from '../MenuRow';
import Sheet from '../Sheet';
import {useSheet} from '../useSheet';

interface Props {
  onClosed: () => void;
}

const CollectionSortSheet = ({onClosed}: Props) => {
  const sheet = useSheet();
  const current = useCollectionSort(state => state.sort);
  return (
    <Sheet control={sheet} title="Sort by" onClosed={onClosed} flush>
      {(Object.keys(COLLECTION_SORTS) as CollectionSort[]).map(sort => (
        <MenuRow
          key={sort}
          title={COLLECTION_SORTS[sort]}
          trailing={sort === current ? <Icon name="check" tone="accent" /> : null}
          onPress={() => {
            useCollectionSort.setState({sort});
            sheet.close();
          }}
        />
      ))}
    </Sheet>
  );
};

export default CollectionSortSheet;
