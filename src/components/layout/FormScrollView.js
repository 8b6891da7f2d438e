import { useEffect, useRef } from 'react';
import { Keyboard, Platform, ScrollView, TextInput } from 'react-native';

// Room for the error or hint below the input.
const FIELD_MESSAGE_HEIGHT_DP = 48;

/** The keyboard behaviour of every scrolling view. iOS has no Back button to close the keyboard, so a drag does. */
export const KEYBOARD_SCROLL_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: Platform.OS === 'ios' ? 'on-drag' : 'none',
};

/** A ScrollView that scrolls its focused input above the keyboard, which iOS does not do for a multiline one. */
export function FormScrollView(scrollViewProps) {
  const scrollViewRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    function scrollToInput(_left, top, _width, height) {
      const viewport = viewportRef.current;
      const offset = Math.min(top, top + height + FIELD_MESSAGE_HEIGHT_DP - viewport.height);
      if (offset > viewport.offset) scrollViewRef.current.scrollTo({ y: offset });
    }
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      // The measurement fails for an input outside this view, which then needs no scrolling.
      TextInput.State.currentlyFocusedInput()?.measureLayout(scrollViewRef.current.getInnerViewRef(), scrollToInput);
    });
    return () => subscription.remove();
  }, []);

  const updateViewport = (fields) => Object.assign(viewportRef.current, fields);

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => updateViewport({ offset: nativeEvent.contentOffset.y })}
      onLayout={({ nativeEvent }) => updateViewport({ height: nativeEvent.layout.height })}
      {...KEYBOARD_SCROLL_PROPS}
      {...scrollViewProps}
    />
  );
}
