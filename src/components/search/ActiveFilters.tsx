import type {ReactNode} from 'react';
import {filterLabel} from '../../domain/filterWords';
import type {Filter} from '../../domain/search/query';
import Button from '../Button';
import Chip from '../Chip';
import ChipGroup from '../ChipGroup';

interface Props {
  filters: readonly Filter[];
  onChange: (filters: Filter[]) => void;
  /** More chips, after the filters. */
  children?: ReactNode;
}

/** The filters in force, as a strip of chips. A tap removes one. */
const ActiveFilters = ({filters, onChange, children}: Props) =>
  filters.length === 0 && !children ? null : (
    <ChipGroup scrolls>
      {filters.map((filter, index) => (
        <Chip
          key={index}
          label={filterLabel(filter)}
          spokenLabel={`Remove ${filterLabel(filter)}`}
          fill={isExclusion(filter) ? 'danger' : 'accent'}
          trailingIcon="close"
          onPress={() => onChange(filters.filter((_, other) => other !== index))}
        />
      ))}
      {children}
      {filters.length > 1 && (
        <Button
          label="Clear all"
          spokenLabel="Clear all filters"
          kind="plain"
          onPress={() => onChange([])}
        />
      )}
    </ChipGroup>
  );

const isExclusion = (filter: Filter): boolean =>
  'mode' in filter ? filter.mode === 'exclude' : 'op' in filter && !!filter.exclude;

export default ActiveFilters;
