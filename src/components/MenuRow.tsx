import type {ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles, space} from '../theme';
import AppText from './AppText';
import Icon, {type IconName} from './Icon';
import Touchable from './Touchable';

interface Props {
  icon?: IconName;
  title: string;
  subtitle?: string;
  /** Without it the row only informs. */
  onPress?: () => void;
  /** In place of the chevron. */
  trailing?: ReactNode;
  destructive?: boolean;
  disabled?: boolean;
}

/** A full-width row of a settings group or a menu sheet. */
const MenuRow = ({icon, title, subtitle, onPress, trailing, destructive, disabled}: Props) => {
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon name={icon} tone={destructive ? 'danger' : 'secondaryText'} />}
      <View style={styles.words}>
        <AppText tone={destructive ? 'danger' : 'text'}>{title}</AppText>
        {!!subtitle && <AppText variant="secondary">{subtitle}</AppText>}
      </View>
      {trailing === undefined ? onPress && <Icon name="chevron-right" /> : trailing}
    </>
  );
  return onPress ? (
    <Touchable
      label={subtitle ? `${title}, ${subtitle}` : title}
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
