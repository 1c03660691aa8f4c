import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, useMemo} from 'react';
import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {READING_WIDTH, space} from '../theme';

interface PagePadding {
  paddingTop: number;
  paddingHorizontal: number;
  paddingBottom: number;
}

/** A list's or page's content padding: the gutter, centred on a tablet, clear of the home bar. */
export const usePagePadding = (extraBottom: number = 0): PagePadding => {
  const {width} = useWindowDimensions();
  const {bottom, left, right} = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return useMemo(
    () => ({
      paddingTop: space.m,
      paddingHorizontal: Math.max(space.l + Math.max(left, right), (width - READING_WIDTH) / 2),
      paddingBottom: space.l + extraBottom + (isAboveTabBar ? 0 : bottom),
    }),
    [width, bottom, left, right, extraBottom, isAboveTabBar],
  );
};
