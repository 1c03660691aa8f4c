import type {ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles, space} from '../theme';

interface Props {
  children: ReactNode;
  /** Shown under the row, from edge to edge: usually a scrolling `ChipGroup`. */
  below?: ReactNode;
}

/** The surface strip above a list, for its search field and buttons. */
const Toolbar = ({children, below}: Props) => {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      <View style={styles.row}>{children}</View>
      {below}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  strip: {
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.l,
    paddingVertical: space.xs,
  },
}));

export default Toolbar;
