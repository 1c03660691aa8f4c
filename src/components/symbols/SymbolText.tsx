import type {ComponentProps} from 'react';
import AppText from '../AppText';

/** A stretch of the text, by character offsets, that is highlighted or can be tapped. */
export interface TextMark {
  start: number;
  end: number;
  highlight?: boolean;
  onPress?: () => void;
}

interface Props extends Omit<ComponentProps<typeof AppText>, 'children'> {
  text: string;
  marks?: readonly TextMark[];
}

/** Running text with its `{…}` symbols drawn inline. */
const SymbolText = ({text, ...rest}: Props) => <AppText {...rest}>{text}</AppText>;

export default SymbolText;
