import {makeStyles, radius} from '../../../theme';
import GameSymbol from '../../symbols/GameSymbol';
import Touchable from '../../Touchable';

interface Props {
  symbol: string;
  label: string;
  /** Given, the key is a toggle; left out, a button. */
  selected?: boolean;
  onPress: () => void;
}

const SymbolKey = ({symbol, label, selected, onPress}: Props) => {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      onPress={() => onPress()}
      style={[styles.key, selected && styles.selected]}>
      <GameSymbol symbol={symbol} size={34} />
    </Touchable>
  );
};

const useStyles = makeStyles(colors => ({
  key: {
    flex: 1,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: {borderColor: colors.accentFill, backgroundColor: colors.accentFill},
}));

export default SymbolKey;
