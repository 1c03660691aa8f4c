import {BottomSheetTextInput, useBottomSheetInternal} from '@gorhom/bottom-sheet';
import type {Ref} from 'react';
import {Platform, TextInput, type TextInputProps} from 'react-native';
import {makeStyles, TOUCH_TARGET, typeScale, useColors} from '../theme';

export interface InputProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
}

/** A bare text box. Inside a sheet on a phone, it lets the sheet make room for the keyboard. */
const Input = ({label, style, ...rest}: InputProps) => {
  const isInSheet = useBottomSheetInternal(true) !== null;
  const Box = (
    isInSheet && Platform.OS !== 'web' ? BottomSheetTextInput : TextInput
  ) as typeof TextInput;
  return (
    <Box
      aria-label={label}
      maxFontSizeMultiplier={2}
      placeholderTextColor={useColors().secondaryText}
      style={[useStyles().input, style]}
      {...rest}
    />
  );
};

const useStyles = makeStyles(colors => ({
  input: {...typeScale.body, minHeight: TOUCH_TARGET, minWidth: 0, color: colors.text},
}));

export default Input;
