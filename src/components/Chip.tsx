import type {ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles, radius, space} from '../theme';
import AppText from './AppText';
import Icon, {type IconName} from './Icon';
import SymbolText from './symbols/SymbolText';
import Touchable from './Touchable';

interface Props {
  label: string;
  spokenLabel?: string;
  /** Draws the label's `{…}` as symbols. */
  symbols?: boolean;
  onPress: () => void;
  /** Given, the chip is a toggle; left out, a button. */
  selected?: boolean;
  /** Overrides the look that `selected` gives. */
  fill?: 'accent' | 'danger';
  leading?: ReactNode;
  trailing?: ReactNode;
  trailingIcon?: IconName;
}

const Chip = ({
  label,
  spokenLabel,
  symbols,
  onPress,
  selected,
  fill,
  leading,
  trailing,
  trailingIcon,
}: Props) => {
  const styles = useStyles();
  const look = fill ?? (selected ? 'accent' : undefined);
  const tone = look ? 'onFill' : 'text';
  const words = {variant: 'secondary', tone, numberOfLines: 1, style: styles.label} as const;
  return (
    <Touchable
      label={spokenLabel ?? label}
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      onPress={() => onPress()}
      style={styles.target}>
      <View style={[styles.chip, look && styles[look]]}>
        {leading}
        {symbols ? <SymbolText {...words} text={label} /> : <AppText {...words}>{label}</AppText>}
        {trailing}
        {trailingIcon && <Icon name={trailingIcon} size={16} tone={tone} />}
      </View>
    </Touchable>
  );
};

const useStyles = makeStyles(colors => ({
  target: {justifyContent: 'center', maxWidth: '100%'},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 34,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.faint,
    backgroundColor: colors.surface,
  },
  accent: {backgroundColor: colors.accentFill, borderColor: colors.accentFill},
  danger: {backgroundColor: colors.dangerFill, borderColor: colors.dangerFill},
  label: {flexShrink: 1},
}));

export default Chip;
