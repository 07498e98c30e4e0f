import { getAuth } from 'firebase/auth';
import { minuteMs } from '../../domain/dates';
import { refuse, Refusal } from '../../domain/errors';
import { fileLink, type FileSize, type StoredFile, type UploadPurpose } from '../../domain/files';
import { bytesAt } from '../utils/localFiles';
import { serverUrl } from './backend';

export interface Upload {
  /** From `newId`. Sending it again stores nothing twice. */
  uploadId: string;
  purpose: UploadPurpose;
  uri: string;
  name?: string;
}

export const fileUrl = (id: string, size?: FileSize) => fileLink(serverUrl(), id, size);

/** Sends a file, with its progress from 0 to 1, which `fetch` cannot tell. */
export async function upload(
  { uploadId, purpose, uri, name = '' }: Upload,
  onProgress?: (share: number) => void,
) {
  const [token, bytes] = await Promise.all([
    getAuth().currentUser?.getIdToken() ?? refuse('unreachable'),
    bytesAt(uri).catch(() => refuse('fileGone')),
  ]);
  return new Promise<StoredFile>((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(
      'POST',
      `${serverUrl()}/files?${new URLSearchParams({ uploadId, purpose, name })}`,
    );
    request.setRequestHeader('Authorization', `Bearer ${token}`);
    request.setRequestHeader('Content-Type', 'application/octet-stream');
    request.responseType = 'json';
    request.timeout = 3 * minuteMs;
    request.upload.onprogress = ({ loaded }) => onProgress?.(loaded / bytes.length);
    request.onloadend = () => {
      const reply = request.response as (StoredFile & { error?: Refusal }) | null;
      if (reply && request.status === 200) resolve(reply);
      else reject(new Refusal(reply?.error?.code ?? 'unreachable', reply?.error?.values));
    };
    request.send(bytes);
  });
}

async function download<Content>(id: string, read: (response: Response) => Promise<Content>) {
  const cutOff = () => refuse('unreachable');
  const response = await fetch(fileUrl(id)).catch(cutOff);
  if (!response.ok) refuse(response.status === 404 ? 'fileGone' : 'unexpected');
  return read(response).catch(cutOff);
}

export const downloadText = (id: string) => download(id, (response) => response.text());

export const downloadBytes = async (id: string) =>
  new Uint8Array(await download(id, (response) => response.arrayBuffer()));
