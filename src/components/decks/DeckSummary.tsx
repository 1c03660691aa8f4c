import {View} from 'react-native';
import type {Deck} from '../../database/decks';
import {pipCounts, totalCopies} from '../../domain/analysis';
import {shapeOf} from '../../domain/deckChecks';
import {formatName} from '../../domain/legality';
import {dollars} from '../../domain/money';
import {makeStyles, radius, space} from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Panel from '../Panel';
import CostSymbols from '../symbols/CostSymbols';

interface Props {
  deck: Deck;
  warnings: readonly string[];
}

const DeckSummary = ({deck: {format, lines}, warnings}: Props) => {
  const styles = useStyles();
  const main = lines.filter(line => line.board === 'main');
  const count = totalCopies(main);
  const {size} = shapeOf(format);
  const cents = lines.reduce((sum, line) => sum + line.quantity * (line.unitCents ?? 0), 0);
  const unpriced = totalCopies(lines.filter(line => line.unitCents === null));
  return (
    <Panel>
      <View style={styles.line}>
        <AppText variant="listTitle">{`${count} / ${size} cards`}</AppText>
        <CostSymbols
          cost={pipCounts(main)
            .map(({color}) => `{${color}}`)
            .join('')}
        />
      </View>
      <View style={styles.track}>
        <View style={[styles.progress, {width: `${Math.min(100, (count / size) * 100)}%`}]} />
      </View>
      <AppText variant="secondary">
        {`${formatName(format)} · ${dollars(cents)}${unpriced > 0 ? ` · ${unpriced} unpriced` : ''}`}
      </AppText>
      {warnings.map(warning => (
        <View key={warning} style={styles.warning}>
          <Icon name="alert-outline" size={18} tone="danger" />
          <AppText variant="secondary" tone="danger" style={styles.words}>
            {warning}
          </AppText>
        </View>
      ))}
    </Panel>
  );
};

const useStyles = makeStyles(colors => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  track: {borderRadius: radius.round, backgroundColor: colors.input},
  progress: {height: 6, borderRadius: radius.round, backgroundColor: colors.accent},
  warning: {flexDirection: 'row', gap: space.s},
  words: {flex: 1},
}));

export default DeckSummary;
