import {useBottomSheetScrollableCreator} from '@gorhom/bottom-sheet';
import {FlashList} from '@shopify/flash-list';
import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {inOrder, matchingSet, type PrintingOrder} from '../../domain/cardDetail';
import {countOf} from '../../domain/wording';
import {usePrintings} from '../../hooks/useCardDetail';
import {useCardSummary} from '../../hooks/useCatalogue';
import {useFreshPrices} from '../../hooks/useFreshPrices';
import {useOwnedByPrinting} from '../../hooks/useOwned';
import {space} from '../../theme';
import AppText from '../AppText';
import EmptyState from '../EmptyState';
import Loaded from '../Loaded';
import SearchField from '../SearchField';
import Segmented from '../Segmented';
import PrintingRow from './PrintingRow';

const ORDERS = [
  {value: 'newest', label: 'Newest'},
  {value: 'cheapest', label: 'Lowest price'},
  {value: 'dearest', label: 'Highest price'},
] as const;

/** Otherwise the list follows its top row to wherever a new price moves it. */
const STAY_PUT = {disabled: true};

interface Props {
  /** The printing that is chosen now. */
  cardId: string;
  onPick: (cardId: string) => void;
}

/** Every printing of a card, as the body of a `list` sheet. */
const PrintingPicker = ({cardId, onPick}: Props) => {
  const [typed, setTyped] = useState('');
  const [order, setOrder] = useState<PrintingOrder>('newest');
  const query = usePrintings(cardId);
  const owned = useOwnedByPrinting(useCardSummary(cardId).data?.oracleId ?? '');
  const SheetScroll = useBottomSheetScrollableCreator();
  const all = query.data;
  const shown = useMemo(() => inOrder(matchingSet(all ?? [], typed), order), [all, typed, order]);
  useFreshPrices(useMemo(() => all?.map(printing => printing.id), [all]));

  return (
    <>
      <View style={styles.controls}>
        <SearchField label="Set name, code or number" value={typed} onChangeText={setTyped} />
        <Segmented label="Order" options={ORDERS} value={order} onChange={setOrder} />
        {all && (
          <AppText variant="caption" aria-live="polite">
            {countOf(shown.length, 'printing')}
          </AppText>
        )}
      </View>
      <Loaded query={query}>
        {() =>
          shown.length === 0 ? (
            <EmptyState
              icon="cards-outline"
              title="No printing matches"
              hint="Try part of a set's name, or its code."
            />
          ) : (
            <View role="radiogroup" aria-label="Printings" style={styles.list}>
              <FlashList
                key={`${order} ${typed}`}
                data={shown}
                keyExtractor={printing => printing.id}
                renderItem={({item}) => (
                  <PrintingRow
                    printing={item}
                    isChosen={item.id === cardId}
                    owned={owned[item.id]}
                    onPick={onPick}
                  />
                )}
                renderScrollComponent={SheetScroll}
                maintainVisibleContentPosition={STAY_PUT}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
                contentContainerStyle={styles.rows}
              />
            </View>
          )
        }
      </Loaded>
    </>
  );
};

const styles = StyleSheet.create({
  controls: {gap: space.s, paddingHorizontal: space.l, paddingTop: space.m, paddingBottom: space.s},
  list: {flex: 1},
  rows: {paddingHorizontal: space.s, paddingBottom: space.l},
});

export default PrintingPicker;
