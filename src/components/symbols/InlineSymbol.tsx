import {memo} from 'react';
import {PixelRatio, Platform, View} from 'react-native';
import {lookOf} from '../../domain/symbolLooks';
import {LARGEST_TEXT_SCALE} from '../../theme';
import GameSymbol from './GameSymbol';

const SIDE_BEARING = 1;

/** An inline view stands on the baseline. Sunk by this share, it is centred on the capitals. */
const SINK = 0.14;

interface Props {
  symbol: string;
  fontSize: number;
}

/** A symbol inside a `Text`, which grows with the reader's text size. */
const InlineSymbol = ({symbol, fontSize}: Props) => {
  const size = fontSize * Math.min(PixelRatio.getFontScale(), LARGEST_TEXT_SCALE);
  // Android itself multiplies the room that it leaves for an inline view by the text size.
  const room = Platform.OS === 'android' ? fontSize : size;
  const box = {
    width: room * (lookOf(symbol)?.aspect ?? 1) + 2 * SIDE_BEARING,
    height: room,
    paddingLeft: SIDE_BEARING,
    transform: [{translateY: size * SINK}],
  };
  return (
    <View style={box}>
      <GameSymbol symbol={symbol} size={size} />
    </View>
  );
};

export default memo(InlineSymbol);
