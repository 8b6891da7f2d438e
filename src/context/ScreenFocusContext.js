import { createContext, use } from 'react';

/** False while another screen covers this one. True outside the navigator, as in dialogs and on the watch. */
export const ScreenFocusContext = createContext(true);

export const useScreenFocus = () => use(ScreenFocusContext);
