import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {cornerOf} from '../../domain/abilities';
import {COLORS, colorsOfMask} from '../../domain/card';
import {faceOn, type CardDetail, type Side} from '../../domain/cardDetail';
import type {Size} from '../../domain/zoom';
import type {Picture} from '../../hooks/usePicture';
import {radius, space, useColors} from '../../theme';
import {CARD_COLORS} from '../../theme/cardColors';
import AppText from '../AppText';
import CostSymbols from '../symbols/CostSymbols';
import SetIcon from '../symbols/SetIcon';
import Touchable from '../Touchable';

/** Corners of 3 millimetres on a card 63 wide. */
export const CORNER_SHARE = 3 / 63;

const CAPTIONS = {
  none: 'No picture of this printing',
  failed: 'The picture needs a connection',
};

/** By the colours in the cost. A land or a back face has none, and goes by the card's identity. */
const frameOf = (cost: string, identity: number): keyof typeof CARD_COLORS.frames => {
  const [first = 'C', second] = cost
    ? COLORS.filter(color => cost.includes(color))
    : colorsOfMask(identity);
  return second ? 'multicolor' : first;
};

interface Props {
  card: CardDetail;
  side: Side;
  size: Size;
  picture: Picture;
}

/** A card drawn from its own name, cost and type, where its picture would be. */
const CardPlaceholder = ({card, side, size, picture: {state, retry}}: Props) => {
  const colors = useColors();
  const face = faceOn(card, side);
  // A split, flip or adventure card has all of its faces on the one side.
  const shown = card.hasBack ? face : card;
  const frame = frameOf(shown.manaCost, card.identity);
  const corner = cornerOf(face);
  // The drawing has a fixed size, and the same words follow below it in the reader's own.
  const ink = {tone: 'onPale', allowFontScaling: false} as const;
  return (
    <View
      testID="card-placeholder"
      style={[
        styles.card,
        size,
        {borderRadius: size.width * CORNER_SHARE, borderColor: colors.border},
      ]}>
      <View style={[styles.frame, {backgroundColor: CARD_COLORS.frames[frame]}]}>
        <View aria-hidden style={styles.plate}>
          <AppText variant="label" numberOfLines={2} style={styles.words} {...ink}>
            {shown.name}
          </AppText>
          <View style={styles.cost}>
            <CostSymbols cost={shown.manaCost} size={14} />
          </View>
        </View>
        <View
          style={[
            styles.art,
            {backgroundColor: colors.mana[frame === 'multicolor' ? 'W' : frame]},
          ]}>
          <SetIcon icon={card.setIcon} color={CARD_COLORS.frames[frame]} size={size.width * 0.38} />
        </View>
        <View aria-hidden style={styles.plate}>
          <AppText variant="caption" numberOfLines={1} style={styles.words} {...ink}>
            {shown.typeLine}
          </AppText>
        </View>
        <View style={styles.textBox}>
          {state === 'loading' && (
            <ActivityIndicator color={colors.accentFill} aria-label="Loading the picture" />
          )}
          {(state === 'none' || state === 'failed') && (
            <Touchable label={`${CAPTIONS[state]}. Retry`} onPress={retry} style={styles.retry}>
              <AppText variant="caption" style={styles.centred} {...ink}>
                {CAPTIONS[state]}
              </AppText>
              <AppText variant="label" {...ink} style={{color: colors.accentFill}}>
                Retry
              </AppText>
            </Touchable>
          )}
        </View>
      </View>
      {corner && (
        <View aria-hidden style={[styles.plate, styles.corner]}>
          <AppText variant="label" {...ink}>
            {corner.value}
          </AppText>
        </View>
      )}
    </View>
  );
};

const outlined = {borderWidth: 1, borderColor: CARD_COLORS.border};

const styles = StyleSheet.create({
  card: {padding: 8, paddingBottom: 13, borderWidth: 1, backgroundColor: CARD_COLORS.border},
  frame: {flex: 1, padding: 5, borderRadius: radius.tag},
  plate: {
    ...outlined,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.s,
    paddingVertical: 3,
    borderRadius: radius.control,
    backgroundColor: CARD_COLORS.plate,
  },
  words: {flex: 1, fontWeight: '600'},
  cost: {maxWidth: '50%'},
  art: {
    ...outlined,
    flex: 5,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: space.xs,
    marginVertical: -1,
  },
  textBox: {
    ...outlined,
    flex: 3,
    justifyContent: 'center',
    marginHorizontal: space.xs,
    marginTop: -1,
    backgroundColor: CARD_COLORS.plate,
  },
  retry: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.xs},
  centred: {textAlign: 'center'},
  corner: {position: 'absolute', right: 12, bottom: 6, paddingHorizontal: space.m},
});

export default CardPlaceholder;
