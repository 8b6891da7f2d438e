import { useEffect, useEffectEvent, useRef } from 'react';
import { useScreenFocus } from '../context/ScreenFocusContext';
import { useDevice } from '../context/ServiceContext';

/** Speaks `message` when it appears or changes. On a phone, `role="alert"` alone announces nothing. */
export function useAnnouncement(message) {
  const { screenReader } = useDevice();
  const isFocused = useScreenFocus();
  const announceMessage = useEffectEvent(() => isFocused && screenReader.announceMessage(message));
  useEffect(() => {
    if (message) announceMessage();
  }, [message]);
}

/** Speaks each change of `text`, the content of an `aria-live` view, where the platform has no live regions. */
export function useLiveRegion(text) {
  const { screenReader } = useDevice();
  const isFocused = useScreenFocus();
  const previousTextRef = useRef(text);
  useEffect(() => {
    if (isFocused && text !== previousTextRef.current) screenReader.announceLiveRegion(text);
    previousTextRef.current = text;
  }, [screenReader, isFocused, text]);
}

/** Returns the props that move the screen reader to an element once it is laid out. */
export function useInitialFocus() {
  const { screenReader } = useDevice();
  const elementRef = useRef(null);
  const wasFocusedRef = useRef(false);

  function focusOnce() {
    if (wasFocusedRef.current || !elementRef.current) return;
    wasFocusedRef.current = true;
    screenReader.focusElement(elementRef.current);
  }

  return { ref: elementRef, onLayout: focusOnce };
}
