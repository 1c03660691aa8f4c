import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {LINE_COPY_LIMIT} from '../../domain/records';
import {useCardSummary} from '../../hooks/useCatalogue';
import {attempt, showToast} from '../../stores/toast';
import {space} from '../../theme';
import AppText from '../AppText';
import CardFacts from '../CardFacts';
import Icon, {type IconName} from '../Icon';
import MenuRow from '../MenuRow';
import Sheet from '../Sheet';
import Stepper from '../Stepper';
import {useSheet} from '../useSheet';
import type {AddSheetProps} from './AddSheetHost';

interface Props extends AddSheetProps {
  noun: 'deck' | 'wishlist';
  icon: IconName;
  lists: readonly {id: string; name: string; summary: string}[] | undefined;
  onAdd: (listId: string, quantity: number) => Promise<void>;
  /** The dialog that makes a new list holding the copies. It reports the name, or null. */
  renderNewList: (quantity: number, onClosed: (name: string | null) => void) => ReactNode;
  /** The board or finish. */
  children: ReactNode;
}

/** Sets a quantity, then adds the card to whichever deck or wishlist is tapped. */
const AddToListSheet = ({
  cardId,
  onClosed,
  noun,
  icon,
  lists,
  onAdd,
  renderNewList,
  children,
}: Props) => {
  const sheet = useSheet();
  const card = useCardSummary(cardId).data;
  const [quantity, setQuantity] = useState(1);
  const [stage, setStage] = useState<'choosing' | 'naming' | 'adding'>('choosing');
  if (!card || !lists) {
    return null;
  }

  const finish = (listName: string | null): void => {
    setStage(listName === null ? 'choosing' : 'adding');
    if (listName !== null) {
      showToast({message: `Added ${quantity} × ${card.name} to ${listName}`});
      sheet.close();
    }
  };
  const handleChoose = async (id: string, name: string): Promise<void> => {
    setStage('adding');
    finish((await attempt(() => onAdd(id, quantity))) ? name : null);
  };

  return (
    <>
      <Sheet control={sheet} title={`Add to ${noun}`} onClosed={onClosed} flush>
        <View style={styles.form}>
          <CardFacts card={card} />
          <View style={styles.quantity}>
            <AppText>Quantity</AppText>
            <Stepper
              label="copy"
              value={quantity}
              min={1}
              max={LINE_COPY_LIMIT}
              onStep={step => setQuantity(count => count + step)}
            />
          </View>
          {children}
        </View>
        <MenuRow icon="plus" title={`New ${noun}`} onPress={() => setStage('naming')} />
        {lists.map(({id, name, summary}) => (
          <MenuRow
            key={id}
            icon={icon}
            title={name}
            subtitle={summary}
            trailing={<Icon name="plus-circle" tone="accent" />}
            disabled={stage === 'adding'}
            onPress={() => handleChoose(id, name)}
          />
        ))}
      </Sheet>
      {stage === 'naming' && renderNewList(quantity, finish)}
    </>
  );
};

const styles = StyleSheet.create({
  form: {gap: space.s, padding: space.l},
  quantity: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
});

export default AddToListSheet;
