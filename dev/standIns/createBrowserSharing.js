function downloadUrl(href, fileName) {
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

const openPrintablePage = (html) => window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));

/** Downloads what the phone would pass to the share sheet. A PDF opens as a page to print. */
export function createBrowserSharing(cacheFiles) {
  return {
    async shareFile({ path, mimeType }) {
      if (mimeType === 'application/pdf') openPrintablePage(await cacheFiles.readText(path));
      else downloadUrl(await cacheFiles.getFileUri(path), path.split('/').at(-1));
    },
    shareText: async (message) => downloadUrl(URL.createObjectURL(new Blob([message])), 'summary.txt'),
  };
}
