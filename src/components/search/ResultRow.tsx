import {memo, type ReactNode} from 'react';
import {View} from 'react-native';
import type {SearchHit} from '../../database/search';
import {excerptOf} from '../../domain/excerpt';
import {dollars} from '../../domain/money';
import {useIsOwned} from '../../hooks/useOwned';
import {makeStyles, raised, space} from '../../theme';
import AppText from '../AppText';
import CardFacts, {spokenCard} from '../CardFacts';
import OwnedLine from '../collection/OwnedLine';
import SymbolText from '../symbols/SymbolText';
import Touchable from '../Touchable';

export const MATCH_LINES = 3;

const LONG_PRESS = [{name: 'longpress', label: 'Add to collection, deck or wishlist'}];

interface Props {
  card: SearchHit;
  /** What was typed, for the highlight. */
  text: string;
  onPress: (card: SearchHit) => void;
  onPressIn?: (card: SearchHit) => void;
  onLongPress?: (card: SearchHit) => void;
  action?: ReactNode;
}

const ResultRow = ({card, text, onPress, onPressIn, onLongPress, action}: Props) => {
  const styles = useStyles();
  const match = excerptOf(card, text);
  // Asked here, so that the many rows of unowned cards start no reads of their own.
  const isOwned = useIsOwned(card.oracleId);
  const handleLongPress = onLongPress && ((): void => onLongPress(card));
  return (
    <View testID="result" style={styles.card}>
      <Touchable
        label={spokenCard(card)}
        onPress={() => onPress(card)}
        onPressIn={() => onPressIn?.(card)}
        onLongPress={handleLongPress}
        accessibilityActions={onLongPress && LONG_PRESS}
        onAccessibilityAction={handleLongPress}
        style={styles.facts}>
        <CardFacts
          card={card}
          trailing={
            <AppText variant="caption" tone="text" style={styles.price}>
              {dollars(card.priceCents)}
            </AppText>
          }>
          {match && (
            <SymbolText
              testID="matching-line"
              variant="secondary"
              tone="text"
              numberOfLines={MATCH_LINES}
              text={match.line}
              marks={match.marks.map(mark => ({...mark, highlight: true}))}
              style={styles.match}
            />
          )}
          {isOwned && <OwnedLine oracleId={card.oracleId} tagLimit={3} />}
        </CardFacts>
      </Touchable>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  card: {...raised(colors), flexDirection: 'row', alignItems: 'center'},
  facts: {flex: 1, padding: space.m},
  price: {fontWeight: '600', fontVariant: ['tabular-nums']},
  match: {
    marginTop: space.xs,
    paddingLeft: space.s,
    borderLeftWidth: 2,
    borderLeftColor: colors.border,
  },
  action: {paddingRight: space.s},
}));

export default memo(ResultRow);
