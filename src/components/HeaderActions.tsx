import {useNavigation} from '@react-navigation/native';
import {useLayoutEffect, type ReactNode} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {space} from '../theme';

interface Props {
  title?: string;
  /** Buttons, on the right. */
  children?: ReactNode;
}

/** Puts a title and buttons in the stack's header. It draws nothing itself. */
const HeaderActions = ({title, children}: Props) => {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({
      ...(title !== undefined && {title}),
      headerRight: children ? () => <View style={styles.row}>{children}</View> : undefined,
    });
    return () => navigation.setOptions({headerRight: undefined});
  }, [navigation, title, children]);
  return null;
};

const styles = StyleSheet.create({
  // A phone's native header has a margin of its own.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: Platform.OS === 'web' ? space.s : 0,
  },
});

export default HeaderActions;
