/** Stores `isPro`, as an earlier purchase would have. Call it before openApp. */
export const grantPro = (page) => page.addInitScript(() => localStorage.setItem('isPro', 'true'));

/** `scenarioName` is one of those of dev/standIns/createPretendProStore.js. */
export const setStoreScenario = (page, scenarioName) =>
  page.evaluate((name) => window.previewDevice.proStore.setScenario(name), scenarioName);
