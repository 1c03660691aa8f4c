import {ActivityIndicator, View} from 'react-native';
import type {CardSummary} from '../../domain/card';
import {dayInWords} from '../../domain/wording';
import {useRulings} from '../../hooks/useCardDetail';
import {makeStyles, radius, space, useColors} from '../../theme';
import AppText from '../AppText';
import Button from '../Button';
import Icon from '../Icon';
import Panel from '../Panel';
import SymbolText from '../symbols/SymbolText';

interface Props {
  card: CardSummary;
}

const RulingsPanel = ({card}: Props) => {
  const styles = useStyles();
  const colors = useColors();
  const {data: rulings, isError, refetch} = useRulings(card);
  return (
    <Panel title={rulings?.length ? `Rulings (${rulings.length})` : 'Rulings'} icon="gavel">
      {!rulings && (
        <View aria-live="polite" style={styles.state}>
          {isError ? (
            <Icon name="cloud-off-outline" />
          ) : (
            <ActivityIndicator color={colors.accent} aria-hidden />
          )}
          <AppText variant="secondary" style={styles.grow}>
            {isError ? 'Rulings need a connection' : 'Loading rulings…'}
          </AppText>
          {isError && (
            <Button kind="plain" label="Retry" spokenLabel="Retry rulings" onPress={refetch} />
          )}
        </View>
      )}
      {rulings?.length === 0 && <AppText variant="secondary">This card has no rulings.</AppText>}
      {rulings?.map(({publishedAt, comment}, index) => (
        <View key={index} style={styles.ruling}>
          <AppText variant="caption" tone="accent" style={styles.date}>
            {dayInWords(publishedAt)}
          </AppText>
          <SymbolText variant="rules" text={comment} />
        </View>
      ))}
    </Panel>
  );
};

const useStyles = makeStyles(colors => ({
  state: {flexDirection: 'row', alignItems: 'center', gap: space.m, minHeight: 44},
  grow: {flex: 1},
  ruling: {
    gap: space.s,
    padding: space.m,
    borderLeftWidth: 4,
    borderLeftColor: colors.accent,
    borderRadius: radius.tag,
    backgroundColor: colors.page,
  },
  date: {
    alignSelf: 'flex-start',
    overflow: 'hidden',
    paddingHorizontal: space.s,
    paddingVertical: 2,
    borderRadius: radius.control,
    backgroundColor: colors.accentTint,
    fontWeight: '600',
  },
}));

export default RulingsPanel;
