import type {ReactNode} from 'react';
import type {CardSummary} from '../../domain/card';
import type {SearchQuery} from '../../domain/search/query';

interface Props {
  query: SearchQuery;
  onPress: (card: CardSummary) => void;
  onLongPress?: (card: CardSummary) => void;
  renderAction?: (card: CardSummary) => ReactNode;
  onChangeQuery?: (query: SearchQuery) => void;
}

const CardResults = (_: Props): ReactNode => null;

export default CardResults;
