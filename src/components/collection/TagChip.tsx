import type {Tag} from '../../domain/tags';
import Chip from '../Chip';
import TagDot from './TagDot';

interface Props {
  tag: Omit<Tag, 'id'>;
  selected: boolean;
  /** Chosen in order to leave its copies out. */
  excluded?: boolean;
  onPress: () => void;
}

const TagChip = ({tag, selected, excluded, onPress}: Props) => (
  <Chip
    label={tag.name}
    leading={<TagDot color={tag.color} />}
    selected={selected}
    fill={selected && excluded ? 'danger' : undefined}
    onPress={onPress}
  />
);

export default TagChip;
