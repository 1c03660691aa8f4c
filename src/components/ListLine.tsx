import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {CardSummary} from '../domain/card';
import {makeStyles, raised, space} from '../theme';
import CardFacts, {spokenCard} from './CardFacts';
import Stepper from './Stepper';
import Touchable from './Touchable';

interface Props {
  line: CardSummary & {quantity: number};
  onStep: (step: 1 | -1) => void;
  /** At the end of the set's line. */
  trailing?: ReactNode;
  /** Beside the stepper. */
  children: ReactNode;
}

/** A card in a deck or wishlist, with its quantity. */
const ListLine = ({line, onStep, trailing, children}: Props) => {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.card}>
      <Touchable
        label={spokenCard(line)}
        onPress={() => navigation.navigate('Card', {cardId: line.id, picked: true})}
        style={styles.facts}>
        <CardFacts card={line} trailing={trailing} />
      </Touchable>
      <View style={styles.controls}>
        <Stepper label={line.name} value={line.quantity} onStep={onStep} />
        <View style={styles.extras}>{children}</View>
      </View>
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  card: raised(colors),
  facts: {paddingHorizontal: space.m, paddingTop: space.m},
  controls: {flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.s},
  extras: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.s,
    paddingRight: space.xs,
  },
}));

export default ListLine;
