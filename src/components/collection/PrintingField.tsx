import {useState} from 'react';
import type {CardSummary} from '../../domain/card';
import {makeStyles, radius, space} from '../../theme';
import PrintingPicker from '../card/PrintingPicker';
import CardFacts, {spokenCard} from '../CardFacts';
import Icon from '../Icon';
import Sheet from '../Sheet';
import Touchable from '../Touchable';
import {useSheet} from '../useSheet';

interface Props {
  card: CardSummary;
  onChange: (cardId: string) => void;
}

/** The chosen printing. A tap offers the card's others. */
const PrintingField = ({card, onChange}: Props) => {
  const styles = useStyles();
  const sheet = useSheet();
  const [isPicking, setPicking] = useState(false);
  if (card.setCode === '') {
    return <CardFacts card={card} />;
  }
  return (
    <>
      <Touchable
        label={`Change printing: ${spokenCard(card)}`}
        onPress={() => setPicking(true)}
        style={styles.field}>
        <CardFacts card={card} />
        <Icon name="chevron-down" tone="accent" />
      </Touchable>
      {isPicking && (
        <Sheet control={sheet} title="Printing" size="list" onClosed={() => setPicking(false)}>
          <PrintingPicker
            cardId={card.id}
            onPick={cardId => {
              onChange(cardId);
              sheet.close();
            }}
          />
        </Sheet>
      )}
    </>
  );
};

const useStyles = makeStyles(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    padding: space.m,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));

export default PrintingField;
