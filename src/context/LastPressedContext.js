import { createContext } from 'react';

/** `onPressElement(element)`, which each Touchable calls so that a dialog can return the focus to its opener. */
export const LastPressedContext = createContext(() => {});
