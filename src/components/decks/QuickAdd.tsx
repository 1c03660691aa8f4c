import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Deck} from '../../database/decks';
import {totalCopies} from '../../domain/analysis';
import type {CardSummary} from '../../domain/card';
import type {Board} from '../../domain/records';
import {deckEdits} from '../../hooks/useDecks';
import {attempt} from '../../stores/toast';
import {radius, space} from '../../theme';
import AppText from '../AppText';
import Button from '../Button';
import CardResults from '../search/CardResults';

interface Props {
  deck: Deck;
  board: Board;
  text: string;
  onChangeText: (text: string) => void;
}

/** Search results inside the deck editor, each with "+1" and the copies already on the board. */
const QuickAdd = ({deck, board, text, onChangeText}: Props) => {
  const navigation = useNavigation();
  const query = useMemo(() => ({text}), [text]);

  const drawAction = (card: CardSummary) => {
    const copies = totalCopies(
      deck.lines.filter(line => line.oracleId === card.oracleId && line.board === board),
    );
    return (
      <View style={styles.action}>
        <Button
          label="+1"
          spokenLabel={`Add one ${card.name}`}
          style={styles.round}
          onPress={() => attempt(() => deckEdits.quickAdd(deck, card, board))}
        />
        <AppText variant="caption" tone="success" aria-live="polite">
          {copies > 0 ? `${copies} added` : ' '}
        </AppText>
      </View>
    );
  };

  return (
    <CardResults
      query={query}
      onChangeQuery={changed => onChangeText(changed.text ?? '')}
      onPress={card => navigation.navigate('Card', {cardId: card.id})}
      renderAction={drawAction}
    />
  );
};

const styles = StyleSheet.create({
  action: {alignItems: 'center', gap: 2, minWidth: 52},
  round: {paddingHorizontal: space.s, borderRadius: radius.round},
});

export default QuickAdd;
