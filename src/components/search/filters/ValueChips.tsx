import type {ReactNode} from 'react';
import {toggleValue} from '../../../domain/filterDraft';
import {valueName} from '../../../domain/filterWords';
import {sentenceCase} from '../../../domain/wording';
import Chip from '../../Chip';
import ChipGroup from '../../ChipGroup';
import type {PickerProps} from './SetCondition';

interface Props extends PickerProps {
  /** Chosen values that are not among these follow them. */
  offered: readonly string[];
  leadingOf?: (value: string) => ReactNode;
  /** More chips, at the end. */
  children?: ReactNode;
}

const ValueChips = ({filter, onChange, offered, leadingOf, children}: Props) => (
  <ChipGroup>
    {[...new Set([...offered, ...filter.values])].map(value => {
      const isChosen = filter.values.includes(value);
      const name = valueName(filter, value);
      return (
        <Chip
          key={value}
          label={filter.field === 'rarity' ? sentenceCase(name) : name}
          leading={leadingOf?.(value)}
          selected={isChosen}
          fill={isChosen && filter.mode === 'exclude' ? 'danger' : undefined}
          onPress={() => onChange(toggleValue(filter, value))}
        />
      );
    })}
    {children}
  </ChipGroup>
);

export default ValueChips;
