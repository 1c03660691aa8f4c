import {StyleSheet, View} from 'react-native';
import type {CollectionBreakdown} from '../../database/collection/stats';
import {COLOR_NAMES} from '../../domain/card';
import {priceNote} from '../../domain/collection';
import {formatName} from '../../domain/legality';
import {dollars} from '../../domain/money';
import {countOf, groupDigits, sentenceCase} from '../../domain/wording';
import {space, useColors} from '../../theme';
import AppText from '../AppText';
import BarList from '../charts/BarList';
import CurveChart from '../charts/CurveChart';
import Icon from '../Icon';
import Notice from '../Notice';
import Panel from '../Panel';

const SHARE_NAMES = {...COLOR_NAMES, multicolor: 'Multicolour'};

interface Props {
  breakdown: CollectionBreakdown;
}

const BreakdownPanels = ({breakdown}: Props) => {
  const palette = useColors();
  const {totals, unknown, types, curve, colors, rarities, formats} = breakdown;
  const figures = [
    {icon: 'cards', label: 'Copies', value: groupDigits(totals.copies)},
    {icon: 'format-list-bulleted', label: 'Entries', value: groupDigits(totals.entries)},
    {icon: 'cash-multiple', label: 'Value', value: dollars(totals.cents)},
  ] as const;
  return (
    <>
      <Panel>
        <View testID="stats-figures" style={styles.figures}>
          {figures.map(({icon, label, value}) => (
            <View key={label} style={styles.figure}>
              <Icon name={icon} size={32} tone="accent" />
              <AppText variant="title">{value}</AppText>
              <AppText variant="caption">{label}</AppText>
            </View>
          ))}
        </View>
        <AppText variant="caption" style={styles.centred}>
          {priceNote(totals)}
        </AppText>
      </Panel>
      {unknown > 0 && (
        <Notice
          text={`The charts leave out ${countOf(unknown, 'copy', 'copies')} of cards that this card database lacks.`}
        />
      )}
      <Panel title="Types" icon="shape-outline">
        <BarList bars={types} />
        <AppText variant="caption">A card with two types counts under both.</AppText>
      </Panel>
      <Panel title="Mana curve" icon="chart-bar">
        <CurveChart counts={curve} />
        <AppText variant="caption">Lands are left out. Most tokens count at 0.</AppText>
      </Panel>
      <Panel title="Colours" icon="palette-outline">
        <BarList
          bars={colors.map(({color, count}) => ({
            label: SHARE_NAMES[color],
            count,
            color: palette.mana[color],
          }))}
        />
      </Panel>
      <Panel title="Rarity" icon="diamond-stone">
        <BarList
          bars={rarities.map(({rarity, count}) => ({
            label: sentenceCase(rarity),
            count,
            color: palette.rarity[rarity],
          }))}
        />
      </Panel>
      <Panel title="Legal in each format" icon="scale-balance">
        <BarList
          total={totals.copies}
          bars={formats.map(({format, count}) => ({
            label: formatName(format),
            count,
            color: palette.success,
          }))}
        />
        <AppText variant="caption">Restricted cards count as legal.</AppText>
      </Panel>
    </>
  );
};

const styles = StyleSheet.create({
  figures: {flexDirection: 'row', flexWrap: 'wrap', gap: space.s},
  figure: {flexGrow: 1, alignItems: 'center', gap: 2},
  centred: {textAlign: 'center'},
});

export default BreakdownPanels;
