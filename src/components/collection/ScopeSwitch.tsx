import {isNarrowing, type CollectionFilter} from '../../domain/collection';
import {searchLabel} from '../../domain/filterWords';
import AppText from '../AppText';
import Segmented from '../Segmented';

const SCOPES = [
  {value: false, label: 'Current filter'},
  {value: true, label: 'Whole collection'},
];

interface Props {
  label: string;
  filter: CollectionFilter;
  isWhole: boolean;
  onChange: (isWhole: boolean) => void;
}

/** The choice between what a filter shows and everything. Nothing if the two are the same. */
const ScopeSwitch = ({label, filter, isWhole, onChange}: Props) =>
  isNarrowing(filter) && (
    <>
      <Segmented label={label} options={SCOPES} value={isWhole} onChange={onChange} />
      <AppText variant="secondary">
        {isWhole
          ? 'Every copy that you own'
          : [filter.untagged && 'Untagged', searchLabel(filter)].filter(Boolean).join(' · ')}
      </AppText>
    </>
  );

export default ScopeSwitch;
