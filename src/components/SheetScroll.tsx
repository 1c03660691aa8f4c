import {BottomSheetScrollView, type BottomSheetScrollViewMethods} from '@gorhom/bottom-sheet';
import {useEffect, useImperativeHandle, useRef, type ReactNode, type Ref} from 'react';
import {Keyboard, TextInput, View} from 'react-native';
import {space} from '../theme';

interface Props {
  ref?: Ref<BottomSheetScrollViewMethods>;
  children: ReactNode;
}

/** A sheet's scrolling form. It lifts the box being typed in, and its suggestions, over the keyboard. */
const SheetScroll = ({ref, children}: Props) => {
  const scroller = useRef<BottomSheetScrollViewMethods>(null);
  const content = useRef<View>(null);
  useImperativeHandle(ref, () => scroller.current!);

  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', () => {
      if (content.current) {
        TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_, top) =>
          scroller.current?.scrollTo({y: Math.max(0, top - space.xxl)}),
        );
      }
    });
    return () => shown.remove();
  }, []);

  return (
    <BottomSheetScrollView ref={scroller} keyboardShouldPersistTaps="handled">
      <View ref={content} collapsable={false}>
        {children}
      </View>
    </BottomSheetScrollView>
  );
};

export default SheetScroll;
