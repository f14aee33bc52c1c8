/** Only a browser has a document. */
export function DocumentMetadata(): null {
  return null;
}
