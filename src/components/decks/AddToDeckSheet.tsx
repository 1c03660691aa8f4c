import {useState} from 'react';
import type {Board} from '../../domain/records';
import {deckEdits, useDecks} from '../../hooks/useDecks';
import type {AddSheetProps} from '../add/AddSheetHost';
import AddToListSheet from '../add/AddToListSheet';
import Segmented from '../Segmented';
import DeckDialog from './DeckDialog';
import {BOARD_OPTIONS, deckSummary} from './deckWords';

const AddToDeckSheet = ({cardId, onClosed}: AddSheetProps) => {
  const [board, setBoard] = useState<Board>('main');
  return (
    <AddToListSheet
      cardId={cardId}
      onClosed={onClosed}
      noun="deck"
      icon="cards-variant"
      lists={useDecks().data?.map(deck => ({...deck, summary: deckSummary(deck)}))}
      onAdd={(deckId, quantity) => deckEdits.change(deckId, {cardId, board, quantity})}
      renderNewList={(quantity, onNamed) => (
        <DeckDialog
          onSave={fields => deckEdits.create(fields, [{cardId, board, quantity}])}
          onClosed={onNamed}
        />
      )}>
      <Segmented label="Board" options={BOARD_OPTIONS} value={board} onChange={setBoard} />
    </AddToListSheet>
  );
};

export default AddToDeckSheet;
