import {useMemo} from 'react';
import type {Deck, DeckLine} from '../../database/decks';
import {totalCopies} from '../../domain/analysis';
import {checkDeck} from '../../domain/deckChecks';
import {BOARDS, type Board} from '../../domain/records';
import {countOf} from '../../domain/wording';
import {deckEdits} from '../../hooks/useDecks';
import {usePullToSync} from '../../hooks/usePullToSync';
import {attempt, showToast} from '../../stores/toast';
import Badge from '../Badge';
import CardStack from '../CardStack';
import EmptyState from '../EmptyState';
import IconButton from '../IconButton';
import ListLine from '../ListLine';
import SectionHeading from '../SectionHeading';
import CostSymbols from '../symbols/CostSymbols';
import {stepLine} from '../stepLine';
import DeckSummary from './DeckSummary';
import {BOARD_NAMES} from './deckWords';

type Item = DeckLine | {board: Board; copies: number};

interface Props {
  deck: Deck;
}

const DeckContents = ({deck}: Props) => {
  const {warnings, badges} = useMemo(() => checkDeck(deck.format, deck.lines), [deck]);
  const items = BOARDS.flatMap((board): Item[] => {
    const lines = deck.lines.filter(line => line.board === board);
    return deck.lines.length > 0 ? [{board, copies: totalCopies(lines)}, ...lines] : [];
  });

  const drawLine = (line: DeckLine) => {
    const {id: cardId, board, name} = line;
    const badge = badges.get(line.oracleId);
    const destination = board === 'main' ? 'sideboard' : 'main deck';
    return (
      <ListLine
        line={line}
        detail={
          <>
            <CostSymbols cost={line.manaCost} size={15} />
            {badge && <Badge label={badge} kind="danger" />}
          </>
        }
        onStep={step =>
          stepLine(line, step, quantity => deckEdits.change(deck.id, {cardId, board, quantity}))
        }
        action={
          <IconButton
            icon="swap-vertical"
            tone="secondaryText"
            label={`Move ${name} to ${destination}`}
            onPress={() =>
              attempt(async () => {
                await deckEdits.switchBoard(deck.id, cardId, board);
                showToast({message: `Moved ${name} to the ${destination}`});
              })
            }
          />
        }
      />
    );
  };

  return (
    <CardStack
      {...usePullToSync()}
      data={items}
      keyExtractor={item => `${item.board} ${'id' in item ? item.id : ''}`}
      getItemType={item => ('id' in item ? 'line' : 'heading')}
      ListHeaderComponent={<DeckSummary deck={deck} warnings={items.length > 0 ? warnings : []} />}
      ListEmptyComponent={
        <EmptyState
          icon="cards-outline"
          title="No cards yet"
          hint="Search above, then tap +1 on a card to add it."
        />
      }
      renderItem={({item}) =>
        'id' in item ? (
          drawLine(item)
        ) : (
          <SectionHeading title={BOARD_NAMES[item.board]} detail={countOf(item.copies, 'card')} />
        )
      }
    />
  );
};

export default DeckContents;
