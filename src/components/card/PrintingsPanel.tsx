import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {CardDetail} from '../../domain/cardDetail';
import {groupDigits} from '../../domain/wording';
import {usePrintings} from '../../hooks/useCardDetail';
import {useFreshPrices} from '../../hooks/useFreshPrices';
import {useOwnedByPrinting} from '../../hooks/useOwned';
import {space} from '../../theme';
import Button from '../Button';
import Panel from '../Panel';
import Sheet from '../Sheet';
import {useSheet} from '../useSheet';
import PrintingPicker from './PrintingPicker';
import PrintingRow from './PrintingRow';

/** The rest are in the sheet, whose list draws only what is on screen. */
const ROWS_ON_THE_PAGE = 5;

interface Props {
  card: CardDetail;
  onPick: (cardId: string) => void;
}

const PrintingsPanel = ({card, onPick}: Props) => {
  const sheet = useSheet();
  const [isBrowsing, setBrowsing] = useState(false);
  const newest = usePrintings(card.id, ROWS_ON_THE_PAGE).data;
  const owned = useOwnedByPrinting(card.oracleId);
  const rows = !newest || newest.some(({id}) => id === card.id) ? newest : [...newest, card];
  useFreshPrices(rows?.map(({id}) => id));
  const count = groupDigits(card.printingCount);

  return (
    <Panel title={`Printings (${count})`} icon="cards-outline">
      <View role="radiogroup" aria-label="Newest printings" style={styles.rows}>
        {rows?.map(printing => (
          <PrintingRow
            key={printing.id}
            printing={printing}
            isChosen={printing.id === card.id}
            owned={owned[printing.id]}
            onPick={onPick}
          />
        ))}
      </View>
      {card.printingCount > ROWS_ON_THE_PAGE && (
        <Button kind="outline" label={`All ${count} printings`} onPress={() => setBrowsing(true)} />
      )}
      {isBrowsing && (
        <Sheet control={sheet} title={card.name} size="list" onClosed={() => setBrowsing(false)}>
          <PrintingPicker cardId={card.id} onPick={id => sheet.close(() => onPick(id))} />
        </Sheet>
      )}
    </Panel>
  );
};

const styles = StyleSheet.create({rows: {marginHorizontal: -space.s}});

export default PrintingsPanel;
