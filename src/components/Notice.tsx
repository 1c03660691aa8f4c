import type {ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles, radius, space} from '../theme';
import AppText from './AppText';
import Icon, {type IconName} from './Icon';

const ICONS = {
  accent: 'information-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
} satisfies Record<string, IconName>;

interface Props {
  text: string;
  tone?: keyof typeof ICONS;
  /** A button, on the right. */
  children?: ReactNode;
}

const Notice = ({text, tone = 'accent', children}: Props) => {
  const styles = useStyles();
  return (
    <View role={tone === 'danger' ? 'alert' : undefined} style={[styles.box, styles[tone]]}>
      <Icon name={ICONS[tone]} size={20} tone={tone} />
      <AppText variant="secondary" tone="text" style={styles.text}>
        {text}
      </AppText>
      {children}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    borderRadius: radius.control,
  },
  text: {flex: 1, paddingVertical: space.s},
  accent: {backgroundColor: colors.accentTint},
  warning: {backgroundColor: colors.warningTint},
  danger: {backgroundColor: colors.dangerTint},
}));

export default Notice;
