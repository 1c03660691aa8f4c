import type {ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles, radius, space} from '../theme';
import AppText from './AppText';
import Icon, {type IconName} from './Icon';

interface Props {
  title?: string;
  icon?: IconName;
  /** On the right of the heading. */
  accessory?: ReactNode;
  children: ReactNode;
}

const Panel = ({title, icon, accessory, children}: Props) => {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      {title !== undefined && (
        <View style={styles.heading}>
          {icon && <Icon name={icon} size={20} tone="accent" />}
          <AppText variant="heading" role="heading" style={styles.title}>
            {title}
          </AppText>
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  panel: {
    gap: space.m,
    padding: space.l,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  heading: {flexDirection: 'row', alignItems: 'center', gap: space.s},
  title: {flex: 1},
}));

export default Panel;
