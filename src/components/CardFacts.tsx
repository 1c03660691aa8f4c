import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {setAndNumber, type CardSummary} from '../domain/card';
import {space} from '../theme';
import AppText from './AppText';
import CostSymbols from './symbols/CostSymbols';
import SetIcon from './symbols/SetIcon';

interface Props {
  card: CardSummary;
  /** At the end of the set's line: a price or a badge. */
  trailing?: ReactNode;
  /** More lines, below. */
  children?: ReactNode;
}

/** What a screen reader says for a card in a list. */
export const spokenCard = (card: CardSummary): string =>
  [card.name, card.typeLine, card.setName].filter(Boolean).join(', ');

/** How every list shows a card: name and cost, type, then its printing. */
const CardFacts = ({card, trailing, children}: Props) => (
  <View style={styles.facts}>
    <View style={styles.line}>
      <AppText variant="heading" numberOfLines={2} style={styles.grow}>
        {card.name}
      </AppText>
      <CostSymbols cost={card.manaCost} />
    </View>
    <AppText variant="secondary" numberOfLines={1}>
      {card.typeLine || 'Not in this card database'}
    </AppText>
    {card.setCode !== '' && (
      <View style={styles.line}>
        <SetIcon icon={card.setIcon} rarity={card.rarity} />
        <AppText variant="caption" numberOfLines={1} style={styles.grow}>
          {`${setAndNumber(card)} · ${card.setName}`}
        </AppText>
        {trailing}
      </View>
    )}
    {children}
  </View>
);

const styles = StyleSheet.create({
  facts: {flexGrow: 1, flexShrink: 1, minWidth: 0, gap: 3},
  line: {flexDirection: 'row', alignItems: 'center', gap: space.xs + 2},
  grow: {flex: 1},
});

export default CardFacts;
