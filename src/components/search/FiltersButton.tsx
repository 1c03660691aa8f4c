import {memo} from 'react';
import {View} from 'react-native';
import {makeStyles, radius} from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';

interface Props {
  /** How many filters are in force. */
  count: number;
  onPress: () => void;
}

const FiltersButton = ({count, onPress}: Props) => {
  const styles = useStyles();
  return (
    <Touchable label="Filters" onPress={() => onPress()} style={styles.button}>
      <Icon name="filter-variant" tone="accent" size={22} />
      <AppText variant="caption" tone="accent" maxFontSizeMultiplier={1.3}>
        Filters
      </AppText>
      {count > 0 && (
        <View style={styles.badge}>
          <AppText variant="caption" tone="onFill" maxFontSizeMultiplier={1}>
            {count}
          </AppText>
        </View>
      )}
    </Touchable>
  );
};

const useStyles = makeStyles(colors => ({
  button: {alignItems: 'center', justifyContent: 'center', minWidth: 48},
  badge: {
    position: 'absolute',
    top: 0,
    right: -4,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accentFill,
  },
}));

export default memo(FiltersButton);
