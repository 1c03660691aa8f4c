import CardView from '../../components/card/CardView';
import type {ScreenProps} from '../../navigation/routes';

const CardScreen = ({route: {params}}: ScreenProps<'Card'>) => (
  <CardView cardId={params.cardId} picked={params.picked} />
);

export default CardScreen;
