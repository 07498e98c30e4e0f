import { local } from './stack';
import { draw, uploadAs } from '../../dev/demo/files';
import { Refusal } from '../../domain/errors';
import { randomId } from '../../functions/src/shared/ids';

export const samplePicture = () =>
  draw(
    '<rect width="100" height="100" fill="teal"/><circle cx="50" cy="50" r="30" fill="gold"/>',
    64,
  );

export const samplePdf = Buffer.from('%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\n%%EOF\n');

/** A stored picture of this person's, made in process. */
export const storedPicture = async (person, purpose) =>
  uploadAs(person.uid, purpose, await samplePicture());

/** Uploads over HTTP, and throws its refusal. */
export async function uploadOver(person, purpose, body, fields = {}) {
  const query = new URLSearchParams({ uploadId: randomId(), purpose, ...fields });
  const response = await fetch(`${local.serverUrl}/files?${query}`, {
    method: 'POST',
    headers: { ...(await person.headers()), 'content-type': 'application/octet-stream' },
    body,
  });
  const reply = await response.json();
  if (reply.error) throw new Refusal(reply.error.code, reply.error.values);
  return reply;
}

export const fetchFile = (id, size = 'full') => fetch(`${local.serverUrl}/files/${id}/${size}`);
