import type {ReactNode} from 'react';
import {RARITIES} from '../../../domain/card';
import {FIELD_NAMES} from '../../../domain/filterWords';
import {modesOf, type SetFilter} from '../../../domain/search/query';
import ModeSwitch from '../ModeSwitch';
import ColorPicker from './ColorPicker';
import CostKeypad from './CostKeypad';
import FormatChips from './FormatChips';
import TagChips from './TagChips';
import TypeAhead from './TypeAhead';
import ValueChips from './ValueChips';

export interface PickerProps {
  filter: SetFilter;
  onChange: (filter: SetFilter) => void;
}

const pickerFor = (props: PickerProps): ReactNode => {
  const {field} = props.filter;
  switch (field) {
    case 'identity':
    case 'color':
      return <ColorPicker {...props} />;
    case 'cost':
      return <CostKeypad {...props} />;
    case 'rarity':
      return <ValueChips {...props} offered={RARITIES} />;
    case 'format':
      return <FormatChips {...props} />;
    case 'tag':
      return <TagChips {...props} />;
    default:
      return <TypeAhead {...props} field={field} />;
  }
};

/** A mode, and the values that it applies to. */
const SetCondition = ({filter, onChange}: PickerProps) => (
  <>
    <ModeSwitch
      label={`${FIELD_NAMES[filter.field]} mode`}
      modes={modesOf(filter.field)}
      value={filter.mode}
      onChange={mode => onChange({...filter, mode})}
    />
    {pickerFor({filter, onChange})}
  </>
);

export default SetCondition;
