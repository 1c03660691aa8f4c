import {useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {draftOf, filtersOf, problemOf, type FilterField} from '../../domain/filterDraft';
import type {Filter} from '../../domain/search/query';
import {countOf} from '../../domain/wording';
import {useCardCount} from '../../hooks/useCardSearch';
import {showToast} from '../../stores/toast';
import Button from '../Button';
import Sheet from '../Sheet';
import {useSheet} from '../useSheet';
import FieldList from './filters/FieldList';

const CARD_FIELDS: FilterField[] = [
  'identity',
  'color',
  'type',
  'cost',
  'manaValue',
  'rarity',
  'format',
  'keyword',
  'power',
  'toughness',
  'set',
  'artist',
  'price',
];

const useCatalogueCount = (filters: Filter[]): number | undefined => useCardCount({filters});

interface Props {
  filters: readonly Filter[];
  onApply: (filters: Filter[]) => void;
  onClosed: () => void;
  /** A hook that gives the count shown on Apply. By default it counts the whole catalogue. */
  useCount?: (filters: Filter[]) => number | undefined;
  /** Also offers to filter by what the user owns, and by its tags. */
  offersOwnership?: boolean;
}

const FiltersSheet = ({
  filters,
  onApply,
  onClosed,
  useCount = useCatalogueCount,
  offersOwnership,
}: Props) => {
  const sheet = useSheet();
  const [drafts, setDrafts] = useState(() => filters.map(draftOf));
  const isApplied = useRef(false);
  const chosen = filtersOf(drafts);
  const count = useCount(chosen);
  const isValid = !drafts.some(problemOf);

  const handleApply = (): void => {
    isApplied.current = true;
    onApply(chosen);
    sheet.close();
  };

  // A stray swipe closes the sheet, so what was chosen in it stays one tap away.
  const handleClosed = (): void => {
    if (!isApplied.current && JSON.stringify(chosen) !== JSON.stringify(filters)) {
      showToast({
        message: 'Filter changes not applied',
        action: {label: 'Apply', onPress: () => onApply(chosen)},
      });
    }
    onClosed();
  };

  return (
    <Sheet
      control={sheet}
      title="Filters"
      size="list"
      onClosed={handleClosed}
      footer={
        <>
          <Button label="Reset" kind="dangerOutline" onPress={() => setDrafts([])} />
          <Button
            label={count === undefined || !isValid ? 'Apply' : `Apply · ${countOf(count, 'card')}`}
            disabled={!isValid}
            onPress={handleApply}
            style={styles.apply}
          />
        </>
      }>
      <FieldList
        fields={offersOwnership ? [...CARD_FIELDS, 'owned', 'tag'] : CARD_FIELDS}
        drafts={drafts}
        onChange={setDrafts}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({apply: {flexGrow: 1}});

export default FiltersSheet;
