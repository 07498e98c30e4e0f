/** Decodes as a stream, since Node otherwise reads Windows-1252 as Latin-1, which has no ’ or €. */
export function textIn(label: string, bytes: Uint8Array, { fatal = false } = {}) {
  const decoder = new TextDecoder(label, { fatal });
  return decoder.decode(bytes, { stream: true }) + decoder.decode();
}
