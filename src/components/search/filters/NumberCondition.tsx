import {Platform} from 'react-native';
import {problemOf, takesStar, type NumberDraft} from '../../../domain/filterDraft';
import {FIELD_NAMES, OPERATOR_SIGNS} from '../../../domain/filterWords';
import Chip from '../../Chip';
import ChipGroup from '../../ChipGroup';
import Segmented from '../../Segmented';
import SwitchRow from '../../SwitchRow';
import TextField from '../../TextField';

const OPERATORS = (
  [
    ['=', 'Exact'],
    ['>=', 'At least'],
    ['<=', 'At most'],
  ] as const
).map(([value, name]) => ({value, label: `${OPERATOR_SIGNS[value]} ${name}`, spokenLabel: name}));

const SMALL_NUMBERS = ['0', '1', '2', '3', '4', '5'];
const PRICES = ['0.25', '1', '5', '20', '100'];

// iOS's number pads have no minus sign.
const SIGNED_KEYPAD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface Props {
  draft: NumberDraft;
  onChange: (draft: NumberDraft) => void;
}

const NumberCondition = ({draft, onChange}: Props) => {
  const {field, typed} = draft;
  const isPrice = field === 'price';
  const common = isPrice ? PRICES : [...SMALL_NUMBERS, takesStar(field) ? '*' : '6'];
  return (
    <>
      <Segmented
        label={`${FIELD_NAMES[field]} comparison`}
        options={OPERATORS}
        value={typed === '*' ? '=' : draft.op}
        onChange={op => onChange({...draft, op, typed: typed === '*' && op !== '=' ? '' : typed})}
      />
      <ChipGroup>
        {common.map(value => (
          <Chip
            key={value}
            label={isPrice ? `$${value}` : value}
            selected={value === typed}
            onPress={() => onChange({...draft, typed: value === typed ? '' : value})}
          />
        ))}
      </ChipGroup>
      <TextField
        label={isPrice ? 'Or type a price in dollars' : 'Or type a number'}
        value={typed}
        error={problemOf(draft)}
        keyboardType={takesStar(field) ? SIGNED_KEYPAD : 'decimal-pad'}
        returnKeyType="done"
        onChangeText={text => onChange({...draft, typed: text})}
      />
      <SwitchRow
        label="Exclude these cards"
        value={!!draft.exclude}
        onChange={exclude => onChange({...draft, exclude})}
      />
    </>
  );
};

export default NumberCondition;
