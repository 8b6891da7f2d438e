import { createContext, use } from 'react';

/** The live state changes on every tap. Only the few components that show it read this, so the rest do not re-render. */
export const LiveStateContext = createContext(null);

export const useCurrentLiveState = () => use(LiveStateContext);
