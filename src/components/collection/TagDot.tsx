import {View} from 'react-native';
import {makeStyles, radius} from '../../theme';
import {tagHue} from '../../theme/tagColors';

interface Props {
  color: string;
}

/** A tag's colour. The ring keeps it visible on a chosen chip's fill. */
const TagDot = ({color}: Props) => (
  <View style={[useStyles().dot, {backgroundColor: tagHue(color)}]} />
);

const useStyles = makeStyles(colors => ({
  dot: {
    width: 14,
    height: 14,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.surface,
  },
}));

export default TagDot;
