import type {ReactNode} from 'react';
import {View} from 'react-native';
import {spokenText} from '../domain/mana';
import {makeStyles, space} from '../theme';
import AppText, {type Tone} from './AppText';
import Icon, {type IconName} from './Icon';
import SymbolText from './symbols/SymbolText';
import Touchable from './Touchable';

interface Props {
  icon?: IconName;
  title: string;
  subtitle?: string;
  /** Draws the `{…}` of both as symbols. */
  symbols?: boolean;
  /** Without it the row only informs. */
  onPress?: () => void;
  /** In place of the chevron. */
  trailing?: ReactNode;
  destructive?: boolean;
  disabled?: boolean;
}

/** A full-width row of a settings group or a menu sheet. */
const MenuRow = ({
  icon,
  title,
  subtitle,
  symbols,
  onPress,
  trailing,
  destructive,
  disabled,
}: Props) => {
  const styles = useStyles();
  const line = (text: string, look: {tone?: Tone; variant?: 'secondary'}): ReactNode =>
    symbols ? <SymbolText {...look} text={text} /> : <AppText {...look}>{text}</AppText>;
  const label = subtitle ? `${title}, ${subtitle}` : title;
  const content = (
    <>
      {icon && <Icon name={icon} tone={destructive ? 'danger' : 'secondaryText'} />}
      <View style={styles.words}>
        {line(title, {tone: destructive ? 'danger' : 'text'})}
        {!!subtitle && line(subtitle, {variant: 'secondary'})}
      </View>
      {trailing === undefined ? onPress && <Icon name="chevron-right" /> : trailing}
    </>
  );
  return onPress ? (
    <Touchable
      label={symbols ? spokenText(label) : label}
      onPress={() => onPress()}
      disabled={disabled}
      style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
};

const useStyles = makeStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.l,
    minHeight: 56,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  words: {flex: 1, gap: 2},
}));

export default MenuRow;
