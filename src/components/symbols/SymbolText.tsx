import type {ComponentProps, ReactNode} from 'react';
import {Platform, StyleSheet, Text, type TextStyle} from 'react-native';
import {spokenText} from '../../domain/mana';
import {runsOf, type Stretch, type TextRun} from '../../domain/textRuns';
import {makeStyles, typeScale} from '../../theme';
import AppText from '../AppText';
import InlineSymbol from './InlineSymbol';

/** A stretch of the text, by character offsets, that is highlighted, italic or can be tapped. */
export interface TextMark extends Stretch {
  highlight?: boolean;
  italic?: boolean;
  onPress?: () => void;
}

interface Props extends Omit<ComponentProps<typeof AppText>, 'children'> {
  text: string;
  marks?: readonly TextMark[];
}

/** Running text with its `{…}` symbols drawn inline. */
const SymbolText = ({text, marks = [], ...rest}: Props) => {
  const styles = useStyles();
  const fontSize =
    StyleSheet.flatten<TextStyle>(rest.style)?.fontSize ??
    typeScale[rest.variant ?? 'body'].fontSize;

  const draw = (run: TextRun<TextMark>, index: number): ReactNode => {
    if (run.isSymbol) {
      return <InlineSymbol key={index} symbol={run.text} fontSize={fontSize} />;
    }
    if (run.marks.length === 0) {
      return run.text;
    }
    const onPress = run.marks.find(mark => mark.onPress)?.onPress;
    return (
      <Text
        key={index}
        role={onPress && 'link'}
        onPress={onPress && (() => onPress())}
        style={[
          run.marks.some(mark => mark.italic) && styles.italic,
          onPress && styles.link,
          run.marks.some(mark => mark.highlight) && styles.highlight,
        ]}>
        {run.text}
      </Text>
    );
  };

  // A phone reads a text as one piece, without its inline views. A browser reads each drawing.
  const spoken = Platform.OS !== 'web' && text.includes('{') ? spokenText(text) : undefined;
  return (
    <AppText aria-label={spoken} {...rest}>
      {runsOf(text, marks).map(draw)}
    </AppText>
  );
};

const useStyles = makeStyles(colors => ({
  italic: {fontStyle: 'italic'},
  link: {color: colors.accent, textDecorationLine: 'underline', textDecorationStyle: 'dotted'},
  highlight: {backgroundColor: colors.highlight, color: colors.onPale},
}));

export default SymbolText;
