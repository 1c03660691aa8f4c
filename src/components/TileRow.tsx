import type {ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles, radius, raised, space} from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

interface Props {
  /** Drawn in the grey disc. */
  emblem: ReactNode;
  title: string;
  subtitle: string;
  onPress: () => void;
  /** A button in place of the chevron. */
  action?: ReactNode;
}

/** A card that opens a deck, a wishlist, a set or a tool. */
const TileRow = ({emblem, title, subtitle, onPress, action}: Props) => {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Touchable label={`${title}, ${subtitle}`} onPress={() => onPress()} style={styles.row}>
        <View style={styles.disc}>{emblem}</View>
        <View style={styles.words}>
          <AppText variant="listTitle" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="secondary">{subtitle}</AppText>
        </View>
        {!action && <Icon name="chevron-right" />}
      </Touchable>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  card: {...raised(colors), flexDirection: 'row', alignItems: 'center'},
  row: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.m, padding: space.m},
  disc: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.input,
  },
  words: {flex: 1, gap: 2},
  action: {paddingRight: space.xs},
}));

export default TileRow;
