import type {ReactNode} from 'react';
import {filterLabel, filterLead, isDrawn} from '../../domain/filterWords';
import type {Filter} from '../../domain/search/query';
import Button from '../Button';
import Chip from '../Chip';
import ChipGroup from '../ChipGroup';
import GameSymbol from '../symbols/GameSymbol';

const isExclusion = (filter: Filter): boolean =>
  'mode' in filter ? filter.mode === 'exclude' : 'exclude' in filter && !!filter.exclude;

const faceOf = (filter: Filter): {label: string; trailing?: ReactNode} =>
  'mode' in filter && isDrawn(filter)
    ? {
        label: filterLead(filter),
        trailing: filter.values.map((symbol, index) => <GameSymbol key={index} symbol={symbol} />),
      }
    : {label: filterLabel(filter)};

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
          {...faceOf(filter)}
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

export default ActiveFilters;
