import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {faceOn, turnOf, type CardDetail, type Side} from '../../domain/cardDetail';
import {cardSizeIn, type Size} from '../../domain/zoom';
import {usePicture} from '../../hooks/usePicture';
import {space} from '../../theme';
import Chip from '../Chip';
import Icon from '../Icon';
import Touchable from '../Touchable';
import CardPlaceholder from './CardPlaceholder';
import PictureViewer from './PictureViewer';
import TurningPicture from './TurningPicture';

/** The picture leaves the start of the rules text in view, and stays large enough to read. */
const HEIGHT_SHARE = 0.42;
const LEAST_HEIGHT = 280;
const MOST_HEIGHT = 440;

export const usePictureHeight = (): number =>
  Math.min(MOST_HEIGHT, Math.max(LEAST_HEIGHT, useWindowDimensions().height * HEIGHT_SHARE));

interface Props {
  card: CardDetail;
}

/** The picture with Flip and Turn where the card has a use for them. A tap opens it full screen. */
const CardPicture = ({card}: Props) => {
  const screen = useWindowDimensions();
  const [side, setSide] = useState<Side>('front');
  const [isTurned, setTurned] = useState(false);
  const [isFullScreen, setFullScreen] = useState(false);
  const picture = usePicture(card.id, side);

  const height = usePictureHeight();
  const turn = turnOf(card, side);
  const degrees = isTurned ? turn : 0;

  const flip = (): void => {
    setSide(side === 'front' ? 'back' : 'front');
    setTurned(false);
  };

  const draw = (room: Size) =>
    picture.uri ? (
      <TurningPicture
        key={picture.uri}
        uri={picture.uri}
        name={card.hasBack ? faceOn(card, side).name : card.name}
        room={room}
        degrees={degrees}
        onBroken={picture.reportBroken}
      />
    ) : (
      <CardPlaceholder card={card} side={side} size={cardSizeIn(room, 0)} picture={picture} />
    );

  const canTurn = turn !== 0 && picture.uri !== null;
  const controls = (card.hasBack || canTurn) && (
    <View style={styles.controls}>
      {card.hasBack && (
        <Chip
          label="Flip"
          spokenLabel={`Flip to the ${side === 'front' ? 'back' : 'front'}`}
          leading={<Icon name="rotate-3d-variant" size={18} tone="accent" />}
          onPress={flip}
        />
      )}
      {canTurn && (
        <Chip
          label={isTurned ? 'Turn back' : 'Turn'}
          leading={<Icon name="rotate-right" size={18} tone="accent" />}
          onPress={() => setTurned(!isTurned)}
        />
      )}
    </View>
  );

  const onPage = draw({width: Math.min(screen.width - 2 * space.l, MOST_HEIGHT), height});
  return (
    <View style={styles.column}>
      {picture.uri ? (
        <Touchable label="Show the picture full screen" onPress={() => setFullScreen(true)}>
          {onPage}
        </Touchable>
      ) : (
        onPage
      )}
      {controls}
      {isFullScreen && (
        <PictureViewer
          title={card.name}
          draw={draw}
          degrees={degrees}
          controls={controls}
          onClose={() => setFullScreen(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  column: {alignItems: 'center', gap: space.xs},
  controls: {flexDirection: 'row', justifyContent: 'center', gap: space.s},
});

export default CardPicture;
