import {useWindowDimensions, View} from 'react-native';
import type {FormatStanding} from '../../domain/cardDetail';
import {formatName, STATUS_NAMES} from '../../domain/legality';
import {makeStyles, radius, space, useColors} from '../../theme';
import AppText from '../AppText';
import Panel from '../Panel';

/** Below this width, in the reader's text size, two formats no longer fit side by side. */
const TWO_COLUMNS_FROM = 375;

interface Props {
  standings: readonly FormatStanding[];
}

/** Each badge leads its format: after it, a badge would stand nearer to the next column's. */
const LegalityPanel = ({standings}: Props) => {
  const styles = useStyles();
  const colors = useColors();
  const {width, fontScale} = useWindowDimensions();
  const column = width / fontScale >= TWO_COLUMNS_FROM ? styles.half : styles.whole;
  return (
    <Panel title="Legality" icon="scale-balance">
      <View role="list" style={styles.grid}>
        {standings.map(({format, status}) => {
          const words = status ? STATUS_NAMES[status] : 'Unknown';
          return (
            <View
              key={format}
              accessible
              role="listitem"
              aria-label={`${formatName(format)}: ${words}`}
              style={[styles.cell, column]}>
              <AppText
                variant="caption"
                tone={status ? 'onPale' : 'secondaryText'}
                style={[
                  styles.badge,
                  status ? {backgroundColor: colors.legality[status]} : styles.unknown,
                ]}>
                {words}
              </AppText>
              <AppText variant="secondary" tone="text" style={styles.format}>
                {formatName(format)}
              </AppText>
            </View>
          );
        })}
      </View>
    </Panel>
  );
};

const useStyles = makeStyles(colors => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between'},
  cell: {flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 34},
  half: {width: '49%'},
  whole: {width: '100%'},
  format: {flex: 1, fontSize: 13},
  badge: {
    minWidth: 66,
    overflow: 'hidden',
    padding: space.xs,
    borderRadius: radius.card,
    fontWeight: '600',
    textAlign: 'center',
  },
  unknown: {backgroundColor: colors.page},
}));

export default LegalityPanel;
