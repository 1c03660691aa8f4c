import {useState} from 'react';
import {LEGALITY_STATUSES, STATUS_NAMES} from '../../../domain/legality';
import {useFormats} from '../../../hooks/useCatalogue';
import AppText from '../../AppText';
import Button from '../../Button';
import Segmented from '../../Segmented';
import type {PickerProps} from './SetCondition';
import ValueChips from './ValueChips';

const MOST_PLAYED = 7;
const STATUSES = LEGALITY_STATUSES.map(value => ({value, label: STATUS_NAMES[value]}));

const FormatChips = ({filter, onChange}: PickerProps) => {
  const formats = useFormats().data ?? [];
  const [showsAll, setShowsAll] = useState(false);
  return (
    <>
      <ValueChips
        filter={filter}
        onChange={onChange}
        offered={showsAll ? formats : formats.slice(0, MOST_PLAYED)}>
        {!showsAll && formats.length > MOST_PLAYED && (
          <Button label="More formats" kind="plain" onPress={() => setShowsAll(true)} />
        )}
      </ValueChips>
      <AppText variant="label" aria-hidden>
        Legality status
      </AppText>
      <Segmented
        label="Legality status"
        options={STATUSES}
        value={filter.status ?? 'legal'}
        onChange={status => onChange({...filter, status})}
      />
    </>
  );
};

export default FormatChips;
