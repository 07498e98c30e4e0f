import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';

const keptFolder = () => new Directory(Paths.document, 'kept');

export const bytesAt = (uri: string) => new File(uri).bytes();

/** Copies a picked picture to where it survives a restart, and gives the key to store. */
export async function keepPicture(uri: string) {
  const key = `${randomUUID()}.jpg`;
  keptFolder().create({ idempotent: true });
  await new File(uri).copy(new File(keptFolder(), key));
  return key;
}

/** iOS moves an app's folders when it is updated, so an address is never stored. */
export const keptUri = (key: string) => new File(keptFolder(), key).uri;

export function discardKept(key: string) {
  const file = new File(keptFolder(), key);
  if (file.exists) file.delete();
}

/** Offers a file to the share sheet, from which it can be saved or sent. */
export async function saveFile(name: string, content: Uint8Array | string, mimeType: string) {
  const folder = new Directory(Paths.cache, 'shared');
  folder.create({ idempotent: true });
  const file = new File(folder, name.replace(/[/\\:*?"<>|#%]/g, '-'));
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}

// Ours, and those in which the pickers leave their copies.
const cacheFolders = ['shared', 'DocumentPicker', 'ImageManipulator', 'ImagePicker'];

export async function wipeLocalFiles() {
  const folders = [keptFolder(), ...cacheFolders.map((name) => new Directory(Paths.cache, name))];
  for (const folder of folders) if (folder.exists) folder.delete();
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
