import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { refuse } from '../../domain/errors';
import { fileLimits, megabyte, type StoredFile } from '../../domain/files';

/** A file on this phone. Its address lasts until the app closes: see `keepPicture`. */
export interface LocalFile extends Pick<StoredFile, 'name' | 'width' | 'height'> {
  uri: string;
}

export const pictureSources = {
  camera: {
    permission: ImagePicker.getCameraPermissionsAsync,
    ask: ImagePicker.requestCameraPermissionsAsync,
    launch: ImagePicker.launchCameraAsync,
  },
  library: {
    permission: ImagePicker.getMediaLibraryPermissionsAsync,
    ask: ImagePicker.requestMediaLibraryPermissionsAsync,
    launch: ImagePicker.launchImageLibraryAsync,
  },
};
export type PictureSource = keyof typeof pictureSources;

function checkSize(bytes: number | undefined, maxBytes: number) {
  if (bytes && bytes > maxBytes) refuse('fileTooLarge', { megabytes: maxBytes / megabyte });
}

export async function shrink({ uri, width, height }: Omit<LocalFile, 'name'>): Promise<LocalFile> {
  if (width * height > fileLimits.pixels) refuse('pictureTooLarge');
  try {
    const editing = ImageManipulator.manipulate(uri);
    const { edge } = fileLimits;
    if (Math.max(width, height) > edge) {
      editing.resize(width > height ? { width: edge } : { height: edge });
    }
    const picture = await editing.renderAsync();
    const saved = await picture.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
    return { uri: saved.uri, name: '', width: saved.width, height: saved.height };
  } catch {
    return refuse('notAPicture');
  }
}

/** Shrunk pictures. None if the person cancels or denies the permission. */
export async function pickPictures(source: PictureSource, max: number) {
  const { ask, launch } = pictureSources[source];
  if (!(await ask()).granted) return [];
  const { assets } = await launch({
    mediaTypes: 'images',
    allowsMultipleSelection: max > 1,
    selectionLimit: max,
  }).catch(() => refuse('notAPicture'));

  const pictures: LocalFile[] = [];
  // One at a time, since a decoded photo takes up to 200 MB.
  for (const asset of assets?.slice(0, max) ?? []) {
    // Nobody chooses how large their camera's file is.
    if (source === 'library') checkSize(asset.fileSize, fileLimits.bytes);
    pictures.push(await shrink(asset));
  }
  return pictures;
}

export async function pickDocument(
  types: string[],
  maxBytes = fileLimits.bytes,
): Promise<LocalFile | null> {
  const asset = (await getDocumentAsync({ type: types, base64: false })).assets?.[0];
  if (!asset) return null;
  checkSize(asset.size, maxBytes);
  return { uri: asset.uri, name: asset.name, width: 0, height: 0 };
}
