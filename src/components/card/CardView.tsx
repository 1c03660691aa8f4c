import {useState} from 'react';
import {useCardDetail} from '../../hooks/useCardDetail';
import EmptyState from '../EmptyState';
import Loaded from '../Loaded';
import AddBar from './AddBar';
import CardPage from './CardPage';

interface Props {
  cardId: string;
  /** The user chose this very printing, so adding keeps it. */
  picked?: boolean;
}

/** A card's whole detail, with its action bar. */
const CardView = ({cardId, picked = false}: Props) => {
  const [choice, setChoice] = useState<{insteadOf: string; id: string} | null>(null);
  const chosenId = choice?.insteadOf === cardId ? choice.id : null;
  return (
    <Loaded query={useCardDetail(chosenId ?? cardId)}>
      {card =>
        card ? (
          <>
            <CardPage
              key={card.oracleId}
              card={card}
              onPick={id => setChoice({insteadOf: cardId, id})}
            />
            <AddBar cardId={chosenId ?? card.id} picked={picked || chosenId !== null} />
          </>
        ) : (
          <EmptyState
            icon="help-box-outline"
            title="This card is not in your card database"
            hint="It may be newer than your copy: try Check for update, under More. It stays in your collection, decks and wishlists."
          />
        )
      }
    </Loaded>
  );
};

export default CardView;
