import type {ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles, space} from '../theme';
import {usePagePadding} from './pagePadding';

interface Props {
  children: ReactNode;
}

/** The row of actions at the foot of a screen or sheet. */
const BottomBar = ({children}: Props) => {
  const {paddingHorizontal, paddingBottom} = usePagePadding(-space.xs);
  return <View style={[useStyles().bar, {paddingHorizontal, paddingBottom}]}>{children}</View>;
};

const useStyles = makeStyles(colors => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.s,
    paddingTop: space.m,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

export default BottomBar;
