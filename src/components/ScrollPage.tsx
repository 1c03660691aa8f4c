import type {Ref} from 'react';
import {ScrollView, StyleSheet, type ScrollViewProps} from 'react-native';
import {space} from '../theme';
import {usePagePadding} from './pagePadding';

interface Props extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** A scrolling page of cards or fields, clear of the home bar and the keyboard. */
const ScrollPage = ({contentContainerStyle, ...rest}: Props) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    automaticallyAdjustKeyboardInsets
    contentContainerStyle={[usePagePadding(), styles.content, contentContainerStyle]}
    {...rest}
  />
);

const styles = StyleSheet.create({content: {gap: space.m}});

export default ScrollPage;
