import {useDeferredValue, useRef} from 'react';
import type {ScrollView} from 'react-native';
import type {CardDetail} from '../../domain/cardDetail';
import {space} from '../../theme';
import CardPicture, {usePictureHeight} from './CardPicture';
import CardTitle from './CardTitle';
import LegalityPanel from './LegalityPanel';
import NamingPage from './NamingPage';
import PricesPanel from './PricesPanel';
import PrintingsPanel from './PrintingsPanel';
import RulesTextPanel from './RulesTextPanel';
import RulingsPanel from './RulingsPanel';

interface Props {
  card: CardDetail;
  onPick: (cardId: string) => void;
}

const CardPage = ({card, onPick}: Props) => {
  const page = useRef<ScrollView>(null);
  const nameOffset = usePictureHeight() + space.xxl;
  // What lies below the rules text is drawn just after the first paint, and does not hold it up.
  const isPainted = useDeferredValue(true, false);

  const handlePick = (cardId: string): void => {
    onPick(cardId);
    page.current?.scrollTo({y: 0});
  };

  return (
    <NamingPage ref={page} name={card.name} nameOffset={nameOffset} testID="card-page">
      <CardPicture key={card.id} card={card} />
      <CardTitle card={card} />
      <RulesTextPanel card={card} />
      {isPainted && (
        <>
          <PricesPanel card={card} />
          <LegalityPanel standings={card.standings} />
          <PrintingsPanel card={card} onPick={handlePick} />
          <RulingsPanel card={card} />
        </>
      )}
    </NamingPage>
  );
};

export default CardPage;
