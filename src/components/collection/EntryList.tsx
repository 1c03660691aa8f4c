import {memo, useCallback, useState} from 'react';
import type {CollectionPage} from '../../database/collection/list';
import {
  COLLECTION_SORTS,
  isNarrowing,
  isSelected,
  NONE_SELECTED,
  withToggled,
  type Selection,
  type ShownEntry,
} from '../../domain/collection';
import {collectionEdits, listingOf} from '../../hooks/useCollection';
import {usePullToSync} from '../../hooks/usePullToSync';
import {useTagsById} from '../../hooks/useTags';
import {showEverything} from '../../stores/collectionView';
import {attempt} from '../../stores/toast';
import Button from '../Button';
import CardStack from '../CardStack';
import EmptyState from '../EmptyState';
import IconButton from '../IconButton';
import CollectionSortSheet from './CollectionSortSheet';
import EditEntrySheet from './EditEntrySheet';
import EntryRow from './EntryRow';
import NothingOwned from './NothingOwned';
import ValueStrip from './ValueStrip';

/** Each filter change redraws the rows within this many points of the screen. */
const DRAW_DISTANCE = 200;

interface Props {
  page: CollectionPage;
  selection: Selection | null;
  onSelect: (change: (selection: Selection | null) => Selection) => void;
  onEndReached: () => void;
}

const EntryList = ({page, selection, onSelect, onEndReached}: Props) => {
  const {filter, sort, totals, entries} = page;
  const tagsById = useTagsById();
  const [editing, setEditing] = useState<ShownEntry | null>(null);
  const [isSorting, setSorting] = useState(false);
  const isFiltered = isNarrowing(filter);

  const handleToggle = useCallback(
    ({id}: ShownEntry) => onSelect(now => withToggled(now ?? NONE_SELECTED, id)),
    [onSelect],
  );
  // The page's own filter, not the one being typed: it decides which copies the row stands for.
  const handleDelete = useCallback(
    (entry: ShownEntry) => attempt(() => collectionEdits.removeEntry(filter, entry)),
    [filter],
  );

  return (
    <>
      <CardStack
        scrollKey={listingOf(page)}
        testID="entries"
        data={entries}
        extraData={selection}
        keyExtractor={entry => entry.id}
        renderItem={({item}) => (
          <EntryRow
            entry={item}
            tagsById={tagsById}
            selected={selection ? isSelected(selection, item.id) : undefined}
            onEdit={setEditing}
            onToggle={handleToggle}
            onDelete={handleDelete}
          />
        )}
        onEndReached={onEndReached}
        drawDistance={DRAW_DISTANCE}
        onEndReachedThreshold={3}
        {...usePullToSync()}
        ListHeaderComponent={
          <ValueStrip totals={totals} isFiltered={isFiltered}>
            {entries.length > 0 && (
              <IconButton
                label={`Sort: ${COLLECTION_SORTS[sort]}`}
                icon="sort"
                onPress={() => setSorting(true)}
              />
            )}
            {entries.length > 0 && !selection && (
              <Button label="Select" kind="plain" onPress={() => onSelect(() => NONE_SELECTED)} />
            )}
          </ValueStrip>
        }
        ListEmptyComponent={
          isFiltered ? (
            <EmptyState
              icon="filter-remove-outline"
              title="No copies match"
              hint="Try other words, fewer filters or another tag mode.">
              <Button label="Show everything" onPress={showEverything} />
            </EmptyState>
          ) : (
            <NothingOwned />
          )
        }
      />
      {editing && (
        <EditEntrySheet entry={editing} onDelete={handleDelete} onClosed={() => setEditing(null)} />
      )}
      {isSorting && <CollectionSortSheet onClosed={() => setSorting(false)} />}
    </>
  );
};

export default memo(EntryList);
