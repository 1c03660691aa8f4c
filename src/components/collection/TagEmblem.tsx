import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {tagHue} from '../../theme/tagColors';

interface Props {
  color: string;
}

const TagEmblem = ({color}: Props) => (
  <MaterialDesignIcons name="tag" size={24} color={tagHue(color)} aria-hidden />
);

export default TagEmblem;
