import { useRef, useState } from 'react';

/**
 * `selectedKey` is a line key. `followUp` is `{ type, action }` for an optional next step of the action just recorded:
 * its assist or its location.
 */
const INITIAL_PAD_STATE = { selectedKey: null, isFreePosition: false, followUp: null };

/** `getPadState` is always current, so taps that arrive within one render are still interpreted in order. */
export function usePadState() {
  const [padState, setPadState] = useState(INITIAL_PAD_STATE);
  const padStateRef = useRef(INITIAL_PAD_STATE);

  function updatePadState(fields) {
    if (Object.keys(fields).every((field) => fields[field] === padStateRef.current[field])) return;
    padStateRef.current = { ...padStateRef.current, ...fields };
    setPadState(padStateRef.current);
  }

  return { padState, getPadState: () => padStateRef.current, updatePadState };
}
