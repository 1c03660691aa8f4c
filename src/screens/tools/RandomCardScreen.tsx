import Button from '../../components/Button';
import CardView from '../../components/card/CardView';
import HeaderActions from '../../components/HeaderActions';
import Loaded from '../../components/Loaded';
import {useRandomCard} from '../../hooks/useRandomCard';

const RandomCardScreen = () => {
  const card = useRandomCard();
  return (
    <>
      <HeaderActions>
        <Button kind="plain" label="Again" icon="shuffle-variant" onPress={card.refetch} />
      </HeaderActions>
      <Loaded query={card}>{cardId => <CardView key={cardId} cardId={cardId} />}</Loaded>
    </>
  );
};

export default RandomCardScreen;
