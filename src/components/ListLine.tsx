import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {setAndNumber, type CardSummary} from '../domain/card';
import {makeStyles, raised, space} from '../theme';
import AppText from './AppText';
import {spokenCard} from './CardFacts';
import Stepper from './Stepper';
import Touchable from './Touchable';

interface Props {
  line: CardSummary & {quantity: number};
  onStep: (step: 1 | -1) => void;
  /** Under the name: a cost, a price or a badge. */
  detail: ReactNode;
  /** At the row's end. */
  action: ReactNode;
}

/** A card in a deck or wishlist, with its quantity. */
const ListLine = ({line, onStep, detail, action}: Props) => {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.card}>
      <Stepper label={line.name} value={line.quantity} onStep={onStep} />
      <Touchable
        label={spokenCard(line)}
        onPress={() => navigation.navigate('Card', {cardId: line.id, picked: true})}
        style={styles.facts}>
        <AppText variant="heading" numberOfLines={2}>
          {line.name}
        </AppText>
        <View style={styles.detail}>
          {detail}
          {line.setCode !== '' && <AppText variant="caption">{setAndNumber(line)}</AppText>}
        </View>
      </Touchable>
      {action}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  card: {...raised(colors), flexDirection: 'row', alignItems: 'center', paddingRight: space.xs},
  facts: {
    flex: 1,
    justifyContent: 'center',
    gap: 2,
    paddingVertical: space.s,
    paddingLeft: space.xs,
  },
  detail: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.s,
    rowGap: 2,
  },
}));

export default ListLine;
