/** Resolves to the stored value of the setting `key`, or to null if it was never set. */
export async function readSetting({ device }, key) {
  return JSON.parse(await device.settings.getItem(key));
}

export function writeSetting({ device }, key, value) {
  return device.settings.setItem(key, JSON.stringify(value));
}
