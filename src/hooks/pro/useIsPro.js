import { useSetting } from '../queries/useSetting';

export const useProSetting = () => useSetting('isPro', false);

/** The last known ownership. It never waits for the app store. */
export const useIsPro = () => useProSetting().value;
