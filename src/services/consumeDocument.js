/** Resolves to the result of `readDocument()`, then deletes the copy that the picker made of `document`, if any. */
export async function consumeDocument(document, readDocument) {
  try {
    return await readDocument();
  } finally {
    // A leftover copy must not fail an import or hide the reason for its refusal.
    await Promise.allSettled([document.deleteCopy?.()]);
  }
}
