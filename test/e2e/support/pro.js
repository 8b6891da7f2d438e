/** Stores `isPro`, as an earlier purchase would have. Call it before openApp. */
export const grantPro = (page) => page.addInitScript(() => localStorage.setItem('isPro', 'true'));
