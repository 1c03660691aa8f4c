import {StyleSheet, View} from 'react-native';
import {COLOR_NAMES, COLORS} from '../../../domain/card';
import {toggleValue} from '../../../domain/filterDraft';
import {space} from '../../../theme';
import type {PickerProps} from './SetCondition';
import SymbolKey from './SymbolKey';

const ColorPicker = ({filter, onChange}: PickerProps) => (
  <View style={styles.row}>
    {[...COLORS, 'C' as const].map(color => (
      <SymbolKey
        key={color}
        symbol={color}
        label={COLOR_NAMES[color]}
        selected={filter.values.includes(color)}
        onPress={() => onChange(toggleValue(filter, color))}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({row: {flexDirection: 'row', gap: space.xs}});

export default ColorPicker;
