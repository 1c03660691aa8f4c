import {useEffect, useRef, type ReactNode} from 'react';
import {View} from 'react-native';
import Swipeable, {type SwipeableMethods} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {makeStyles, radius, space} from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';

/** How far a row must be dragged, so that a slanted scroll deletes nothing. */
const THRESHOLD = 110;

interface Props {
  /** What the row shows. Lists reuse rows, and a new subject starts closed. */
  subject: unknown;
  enabled: boolean;
  /** Gives whether it worked. */
  onDelete: () => Promise<boolean>;
  children: ReactNode;
}

const SwipeToDelete = ({subject, enabled, onDelete, children}: Props) => {
  const styles = useStyles();
  const row = useRef<SwipeableMethods>(null);
  const isOpen = useRef(false);

  useEffect(() => {
    if (isOpen.current) {
      isOpen.current = false;
      row.current?.reset();
    }
  }, [subject]);

  const handleOpen = async (): Promise<void> => {
    isOpen.current = true;
    if (!(await onDelete())) {
      row.current?.close();
    }
  };

  return (
    <Swipeable
      ref={row}
      enabled={enabled}
      rightThreshold={THRESHOLD}
      overshootRight={false}
      onSwipeableWillOpen={handleOpen}
      containerStyle={styles.container}
      renderRightActions={() => (
        <View aria-hidden style={styles.behind}>
          <Icon name="delete-outline" tone="onFill" />
          <AppText variant="label" tone="onFill">
            Delete
          </AppText>
        </View>
      )}>
      {children}
    </Swipeable>
  );
};

const useStyles = makeStyles(colors => ({
  container: {overflow: 'visible'},
  behind: {
    flex: 1,
    // Inside the row's edge, or red would fringe its corners.
    margin: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
    paddingHorizontal: space.l,
    borderRadius: radius.card,
    backgroundColor: colors.dangerFill,
  },
}));

export default SwipeToDelete;
