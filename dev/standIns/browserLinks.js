export const browserLinks = {
  openUrl: async (url) => window.alert(`A phone would open ${url}`),
  openSettings: async () => window.alert('A phone would open the Settings app.'),
};
