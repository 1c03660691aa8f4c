import {StyleSheet, useWindowDimensions} from 'react-native';
import {sentenceCase} from '../../domain/wording';
import {startAdding} from '../../stores/adding';
import {space} from '../../theme';
import BottomBar from '../BottomBar';
import Button from '../Button';

const TARGETS = ['collection', 'deck', 'wishlist'] as const;

/** On a narrower phone, only the first button has room for its plus. */
const ICONS_FROM = 360;

interface Props {
  cardId: string;
  picked: boolean;
}

const AddBar = ({cardId, picked}: Props) => {
  const isWide = useWindowDimensions().width >= ICONS_FROM;
  return (
    <BottomBar>
      {TARGETS.map((target, index) => (
        <Button
          key={target}
          kind={index === 0 ? 'solid' : 'outline'}
          icon={isWide || index === 0 ? 'plus' : undefined}
          label={sentenceCase(target)}
          spokenLabel={`Add to ${target}`}
          onPress={() => startAdding(target, cardId, picked)}
          style={styles.button}
        />
      ))}
    </BottomBar>
  );
};

const styles = StyleSheet.create({
  button: {flexGrow: 1, gap: space.xs, paddingHorizontal: space.s},
});

export default AddBar;
