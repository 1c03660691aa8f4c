import {useTags} from '../../../hooks/useTags';
import AppText from '../../AppText';
import type {PickerProps} from './SetCondition';
import ValueChips from './ValueChips';

const TagChips = (props: PickerProps) => {
  const names = useTags().map(tag => tag.name);
  return (
    <>
      {names.length === 0 && (
        <AppText variant="secondary">Tag cards in your collection to search by tag.</AppText>
      )}
      <ValueChips {...props} offered={names} />
    </>
  );
};

export default TagChips;
