import AppText from '../AppText';

interface Props {
  /** "{2}{G}", or several faces' costs joined by " // ". */
  cost: string;
  size?: number;
}

const CostSymbols = ({cost}: Props) => <AppText variant="caption">{cost}</AppText>;

export default CostSymbols;
