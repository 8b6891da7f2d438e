/** The results of a ProStore request. Only `owned` changes `isPro`. */
export const PRO_STATUS = Object.freeze({
  owned: 'owned',
  notOwned: 'notOwned',
  pending: 'pending',
  cancelled: 'cancelled',
  refused: 'refused',
  unverified: 'unverified',
  unavailable: 'unavailable',
  // proService adds these for a rejected request, a timeout and a failure to store `isPro`.
  unreachable: 'unreachable',
  timedOut: 'timedOut',
  unsaved: 'unsaved',
});
