import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { uploadAs } from '../../dev/demo/files';
import { runJob } from '../../dev/perform';
import { dayMs } from '../../domain/dates';
import { fileLimits } from '../../domain/files';
import { claimFiles, prepareWithdrawal } from '../../functions/src/files/attach';
import { db } from '../../functions/src/shared/firebase';
import { randomId } from '../../functions/src/shared/ids';
import { newCast, office, residents, signedIn } from '../support/cast';
import { stored, storedWhere } from '../support/estate';
import { fetchFile, samplePdf, samplePicture, storedPicture, uploadOver } from '../support/files';
import { outcome } from './permissions';

let cast;
beforeAll(async () => {
  cast = await newCast();
});

const blank = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });
const bytesOf = async (id, size?) => Buffer.from(await (await fetchFile(id, size)).arrayBuffer());
const attach = (id, { uid }, purpose, options?) =>
  db.runTransaction(async (transaction) =>
    (await claimFiles(transaction, [id], { uid, purpose })).keep(options),
  );
const withdraw = (id) =>
  db.runTransaction(async (transaction) => (await prepareWithdrawal(transaction, [id]))());

test.each([
  ['avatar', signedIn],
  ['chat', [...residents, 'otherEstateResident']],
  ['posting', [...office, 'otherEstateStaff']],
  ['product', ['merchant']],
  ['ticket', [...residents, ...office, 'otherEstateStaff', 'otherEstateResident']],
])('who may upload for %s', async (purpose, allowed) => {
  const picture = await samplePicture();
  expect(await outcome(uploadOver(cast.signedOut, purpose, picture))).toBe('signedOut');
  for (const name of signedIn) {
    expect(await outcome(uploadAs(cast[name].uid, purpose, picture)), name).toBe(
      allowed.includes(name) ? 'ok' : 'notAllowed',
    );
  }
});

test('a photo is stored upright, shrunk, with a thumbnail and without its GPS data', async () => {
  const photo = await blank(3000, 1500)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '30/1 15/1 0/1' } })
    .jpeg()
    .toBuffer();
  expect((await sharp(photo).metadata()).exif).toBeDefined();

  const file = await uploadOver(cast.member, 'chat', photo, { name: 'my flat.jpg' });
  expect(file).toMatchObject({ kind: 'picture', name: '', width: 1024, height: 2048 });
  for (const [size, height] of Object.entries({ full: 2048, thumbnail: 480 })) {
    const served = await sharp(await bytesOf(file.id, size)).metadata();
    expect([served.height, served.exif, served.xmp]).toEqual([height, undefined, undefined]);
  }
  expect(Object.fromEntries((await fetchFile(file.id)).headers)).toMatchObject({
    'content-type': 'image/jpeg',
    'x-content-type-options': 'nosniff',
    'cache-control': expect.stringContaining('private'),
  });
});

test('a PDF of the full 10 MB comes back byte for byte, and its name stays text', async () => {
  const pdf = Buffer.concat([
    samplePdf,
    Buffer.alloc(fileLimits.bytes - samplePdf.length, 'abcdefg'),
  ]);
  const { id } = await uploadOver(cast.clerk, 'posting', pdf, { name: '账目"\r\nX: (1)' });
  expect((await bytesOf(id)).equals(pdf)).toBe(true);
  expect((await fetchFile(id)).headers.get('content-disposition')).toBe(
    "inline; filename*=UTF-8''%E8%B4%A6%E7%9B%AE%22%0D%0AX%3A%20%281%29.pdf",
  );
});

test.each([
  [
    'over 10 MB',
    'fileTooLarge',
    async () => Buffer.concat([await samplePicture()], fileLimits.bytes + 1),
  ],
  ['empty', 'notAPicture', async () => Buffer.alloc(0)],
  ['markup', 'notAPicture', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')],
  ['a PDF', 'notAPicture', async () => samplePdf],
  [
    'only the start of a picture',
    'notAPicture',
    async () => (await samplePicture()).subarray(0, 120),
  ],
  ['small, but huge once decoded', 'pictureTooLarge', () => blank(7500, 7500).png().toBuffer()],
])('a picture that is %s is refused, and nothing is stored', async (_, code, make) => {
  const owned = () => storedWhere('files', 'ownerId', cast.member.uid);
  const before = await owned();
  expect(await outcome(uploadOver(cast.member, 'chat', await make()))).toBe(code);
  expect(await owned()).toEqual(before);
});

test('a repeated upload is one file, and other bytes cannot take its address', async () => {
  const fields = { uploadId: randomId() };
  const send = (bytes) => uploadOver(cast.clerk, 'posting', bytes, fields);
  const [first, again] = await Promise.all([send(samplePdf), send(samplePdf)]);
  expect(again).toEqual(first);
  expect((await send(Buffer.concat([samplePdf, samplePdf]))).id).not.toBe(first.id);
  expect(await bytesOf(first.id)).toEqual(samplePdf);
});

test('a file is attached once, by its owner, to what it was uploaded for', async () => {
  const { id } = await storedPicture(cast.member, 'ticket');
  expect(await outcome(attach(id, cast.neighbour, 'ticket'))).toBe('fileGone');
  expect(await outcome(attach(id, cast.member, 'avatar'))).toBe('fileGone');
  expect(await outcome(attach(id, cast.member, 'ticket'))).toBe('ok');
  expect(await outcome(attach(id, cast.member, 'ticket'))).toBe('fileGone');
});

test('withdrawn and unattached files go, and those of postings stay for good', async () => {
  const [loose, kept, withdrawn, posted] = await Promise.all(
    ['ticket', 'ticket', 'ticket', 'posting'].map(
      async (purpose) => (await storedPicture(cast.clerk, purpose)).id,
    ),
  );
  await attach(kept, cast.clerk, 'ticket');
  await attach(withdrawn, cast.clerk, 'ticket');
  await attach(posted, cast.clerk, 'posting', { forGood: true });
  await Promise.all([withdraw(withdrawn), withdraw(posted)]);
  const statuses = () =>
    Promise.all([loose, kept, withdrawn, posted].map(async (id) => (await fetchFile(id)).status));
  expect(await statuses()).toEqual([200, 200, 404, 200]);

  await runJob('forgetFiles', Date.now() + 15 * dayMs);
  expect(await statuses()).toEqual([404, 200, 404, 200]);
  expect(await stored(`fileContents/${withdrawn}-full/chunks/000`)).toBeUndefined();
});
