import { fromUint8Array } from 'js-base64';

export const bytesAt = async (uri: string) =>
  new Uint8Array(await (await fetch(uri)).arrayBuffer());

/** A page has no folder of its own, so the key is the picture. */
export const keepPicture = async (uri: string) =>
  `data:image/jpeg;base64,${fromUint8Array(await bytesAt(uri))}`;

export const keptUri = (key: string) => key;

export function discardKept() {}

export async function saveFile(name: string, content: BlobPart, mimeType: string) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

export async function wipeLocalFiles() {}
