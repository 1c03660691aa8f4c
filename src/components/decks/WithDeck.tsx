import type {ReactNode} from 'react';
import type {Deck} from '../../database/decks';
import {useDeck} from '../../hooks/useDecks';
import EmptyState from '../EmptyState';
import Loaded from '../Loaded';

interface Props {
  deckId: string;
  children: (deck: Deck) => ReactNode;
}

/** Loads a deck, which another device may have deleted. */
const WithDeck = ({deckId, children}: Props) => (
  <Loaded query={useDeck(deckId)}>
    {deck =>
      deck ? (
        children(deck)
      ) : (
        <EmptyState icon="delete-outline" title="This deck has been deleted" />
      )
    }
  </Loaded>
);

export default WithDeck;
