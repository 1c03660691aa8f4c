import {useState} from 'react';
import {View} from 'react-native';
import type {ValueSuggestion} from '../../../database/search';
import {messageOf} from '../../../domain/errors';
import {toggleValue} from '../../../domain/filterDraft';
import {useValueSuggestions, type SuggestedField} from '../../../hooks/useCardSearch';
import {makeStyles, space} from '../../../theme';
import AppText from '../../AppText';
import Icon from '../../Icon';
import SearchField from '../../SearchField';
import Touchable from '../../Touchable';
import type {PickerProps} from './SetCondition';
import ValueChips from './ValueChips';

const SHOWN = 6;

/** What is wanted most often, one tap away. */
const COMMON: Record<SuggestedField, string[]> = {
  type: 'Creature Instant Sorcery Artifact Enchantment Planeswalker Land Legendary'.split(' '),
  keyword: 'Flying Trample Haste Vigilance Deathtouch Lifelink Flash Menace'.split(' '),
  set: [],
  artist: [],
};

const PROMPTS: Record<SuggestedField, string> = {
  type: 'Find a type',
  keyword: 'Find a keyword',
  set: 'Find a set by name or code',
  artist: 'Find an artist',
};

interface Props extends PickerProps {
  field: SuggestedField;
}

/** Picks values from the catalogue by typing a part of them. */
const TypeAhead = ({field, filter, onChange}: Props) => {
  const styles = useStyles();
  const [typed, setTyped] = useState('');
  const isTyping = typed.trim() !== '';
  const {data, error, isPlaceholderData} = useValueSuggestions(field, typed.trim());
  const suggestions = isTyping ? data?.slice(0, SHOWN) : undefined;

  const handlePick = ({value, label}: ValueSuggestion): void => {
    if (!filter.values.includes(value)) {
      const named =
        field === 'set' ? {...filter, names: {...filter.names, [value]: label}} : filter;
      onChange(toggleValue(named, value));
    }
    setTyped('');
  };

  return (
    <View style={styles.picker}>
      <SearchField
        label={PROMPTS[field]}
        value={typed}
        returnKeyType="done"
        onChangeText={setTyped}
        onSubmitEditing={() => suggestions?.[0] && !isPlaceholderData && handlePick(suggestions[0])}
      />
      {suggestions?.map(({value, label}) => (
        <Touchable
          key={value}
          label={`Choose ${label}`}
          onPress={() => handlePick({value, label})}
          style={styles.suggestion}>
          <AppText numberOfLines={2} style={styles.label}>
            {label}
          </AppText>
          {field === 'set' && <AppText variant="secondary">{value.toUpperCase()}</AppText>}
          <Icon name={filter.values.includes(value) ? 'check' : 'plus'} size={20} tone="accent" />
        </Touchable>
      ))}
      {(error || (suggestions?.length === 0 && !isPlaceholderData)) && (
        <AppText variant="secondary" role="alert" style={styles.none}>
          {error ? messageOf(error) : `No ${field} has that name. Try fewer letters.`}
        </AppText>
      )}
      <ValueChips filter={filter} onChange={onChange} offered={isTyping ? [] : COMMON[field]} />
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  picker: {gap: space.xs},
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  label: {flex: 1},
  none: {padding: space.m},
}));

export default TypeAhead;
