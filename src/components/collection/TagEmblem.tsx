import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {useTagShade} from '../../theme/tagColors';

interface Props {
  color: string;
}

const TagEmblem = ({color}: Props) => (
  <MaterialDesignIcons name="tag" size={24} color={useTagShade(color).ink} aria-hidden />
);

export default TagEmblem;
