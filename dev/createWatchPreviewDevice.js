import { createPreviewCoreDevice } from './createPreviewDevice';

const getSettingKey = (key) => `watch:${key}`;

/** The watch's device in a browser. It shares neither files nor settings with the phone preview. */
export function createWatchPreviewDevice() {
  const { settings, ...device } = createPreviewCoreDevice('watch');
  return {
    ...device,
    settings: {
      getItem: (key) => settings.getItem(getSettingKey(key)),
      setItem: (key, value) => settings.setItem(getSettingKey(key), value),
    },
  };
}
