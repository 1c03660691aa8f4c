import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles, space, TOUCH_TARGET} from '../theme';
import AppText from './AppText';

interface Props {
  title: string;
  /** Icon buttons, on the right. */
  children?: ReactNode;
}

/** The top of a tab. It also keeps the tab clear of the status bar. */
const TabHeader = ({title, children}: Props) => {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  return (
    <View style={[styles.header, {paddingTop: top + space.s}]}>
      <AppText variant="pageTitle" role="heading" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.l,
    paddingRight: space.s,
    paddingBottom: space.xs,
    backgroundColor: colors.surface,
  },
  title: {flex: 1},
  actions: {flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_TARGET},
}));

export default TabHeader;
