/** Opens the browser's file chooser. Resolves to a File, or to null if cancelled. */
export function chooseBrowserFile(accept = '') {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('change', () => resolve(input.files[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export const browserDocuments = {
  async pickDocument() {
    const file = await chooseBrowserFile();
    if (!file) return null;
    const readBytes = async () => new Uint8Array(await file.arrayBuffer());
    return { name: file.name, sizeBytes: file.size, readText: () => file.text(), readBytes };
  },
};
