import {useTags} from '../../../hooks/useTags';
import AppText from '../../AppText';
import TagDot from '../../collection/TagDot';
import type {PickerProps} from './SetCondition';
import ValueChips from './ValueChips';

const TagChips = (props: PickerProps) => {
  const colors = new Map(useTags().map(tag => [tag.name, tag.color]));
  return (
    <>
      {colors.size === 0 && (
        <AppText variant="secondary">Tag cards in your collection to search by tag.</AppText>
      )}
      <ValueChips
        {...props}
        offered={[...colors.keys()]}
        leadingOf={name => colors.has(name) && <TagDot color={colors.get(name)!} />}
      />
    </>
  );
};

export default TagChips;
