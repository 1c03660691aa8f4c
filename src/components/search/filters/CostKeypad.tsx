import {useState} from 'react';
import {View} from 'react-native';
import {makeStyles, radius, space} from '../../../theme';
import AppText from '../../AppText';
import Chip from '../../Chip';
import ChipGroup from '../../ChipGroup';
import IconButton from '../../IconButton';
import GameSymbol from '../../symbols/GameSymbol';
import type {PickerProps} from './SetCondition';
import SymbolKey from './SymbolKey';

const PADS = {
  Basic: ['W U B R G C', '0 1 2 3 4 5', '6 7 8 9 X S'],
  Hybrid: [
    'W/U U/B B/R R/G G/W',
    'W/B U/R B/G R/W G/U',
    '2/W 2/U 2/B 2/R 2/G',
    'C/W C/U C/B C/R C/G',
  ],
  Phyrexian: [
    'W/P U/P B/P R/P G/P C/P',
    'W/U/P U/B/P B/R/P R/G/P G/W/P',
    'W/B/P U/R/P B/G/P R/W/P G/U/P',
  ],
};
type Pad = keyof typeof PADS;

const CostKeypad = ({filter, onChange}: PickerProps) => {
  const styles = useStyles();
  const [pad, setPad] = useState<Pad>('Basic');
  const {values} = filter;

  const handleKey = (symbol: string): void => {
    // Repeats count in a cost, but leaving a symbol out twice says nothing more.
    if (filter.mode !== 'exclude' || !values.includes(symbol)) {
      onChange({...filter, values: [...values, symbol]});
    }
  };

  return (
    <View style={styles.keypad}>
      <View style={styles.display}>
        <View style={styles.symbols}>
          {values.length === 0 && <AppText tone="secondaryText">Tap the symbols below</AppText>}
          {values.map((symbol, index) => (
            <GameSymbol key={index} symbol={symbol} size={24} />
          ))}
        </View>
        <IconButton
          label="Delete last symbol"
          icon="backspace-outline"
          disabled={values.length === 0}
          onPress={() => onChange({...filter, values: values.slice(0, -1)})}
        />
      </View>
      <ChipGroup>
        {(Object.keys(PADS) as Pad[]).map(name => (
          <Chip key={name} label={name} selected={name === pad} onPress={() => setPad(name)} />
        ))}
      </ChipGroup>
      {PADS[pad].map(row => (
        <View key={row} style={styles.row}>
          {row.split(' ').map(symbol => (
            <SymbolKey
              key={symbol}
              symbol={symbol}
              label={`Add ${symbol}`}
              onPress={() => handleKey(symbol)}
            />
          ))}
        </View>
      ))}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  keypad: {gap: space.xs},
  display: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.input,
  },
  symbols: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xs,
    paddingVertical: space.s,
    paddingLeft: space.m,
  },
  row: {flexDirection: 'row', gap: space.xs},
}));

export default CostKeypad;
