import {makeStyles, radius, space} from '../theme';
import type {IconName} from './Icon';
import IconButton from './IconButton';
import {usePagePadding} from './pagePadding';

/** Bottom padding that keeps a list's last row clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 72;

interface Props {
  label: string;
  icon: IconName;
  onPress: () => void;
}

const FloatingButton = (props: Props) => {
  const {paddingBottom: bottom} = usePagePadding(space.s);
  return <IconButton tone="onFill" style={[useStyles().button, {bottom}]} {...props} />;
};

const useStyles = makeStyles(colors => ({
  button: {
    position: 'absolute',
    right: space.xl,
    width: 56,
    height: 56,
    borderRadius: radius.round,
    backgroundColor: colors.accentFill,
    boxShadow: `0 3px 6px ${colors.deepShadow}`,
  },
}));

export default FloatingButton;
