import AppText from '../AppText';

interface Props {
  /** Without braces: "G/U", "T". */
  symbol: string;
  size?: number;
}

const GameSymbol = ({symbol}: Props) => <AppText variant="caption">{symbol}</AppText>;

export default GameSymbol;
