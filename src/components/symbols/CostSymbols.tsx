import {Fragment, memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {FACE_SEPARATOR} from '../../domain/card';
import {spokenText, symbolsOf} from '../../domain/mana';
import AppText from '../AppText';
import GameSymbol from './GameSymbol';

const GAP = 2;

/** A longer cost wraps, which leaves the card's name its room. */
const SYMBOLS_IN_A_LINE = 7;

interface Props {
  /** "{2}{G}", or several faces' costs joined by " // ". */
  cost: string;
  size?: number;
}

const CostSymbols = ({cost, size = 17}: Props) =>
  cost === '' ? null : (
    <View
      accessible
      role="img"
      aria-label={`Cost: ${spokenText(cost.split(FACE_SEPARATOR).join('; or '))}`}
      style={[styles.cost, {maxWidth: SYMBOLS_IN_A_LINE * (size + GAP)}]}>
      {cost.split(FACE_SEPARATOR).map((faceCost, face) => (
        <Fragment key={face}>
          {face > 0 && <AppText variant="caption">{FACE_SEPARATOR.trim()}</AppText>}
          {symbolsOf(faceCost).map((symbol, index) => (
            <GameSymbol key={index} symbol={symbol} size={size} />
          ))}
        </Fragment>
      ))}
    </View>
  );

const styles = StyleSheet.create({
  cost: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: GAP,
  },
});

export default memo(CostSymbols);
