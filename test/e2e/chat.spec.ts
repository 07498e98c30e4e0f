import sharp from 'sharp';
import { fileLimits } from '../../domain/files';
import { db } from '../../functions/src/shared/firebase';
import { deskSize } from '../support/browser';
import { directRoom, estateRoom, send, storedMessages, storeHistory } from '../support/chat';
import { samplePicture } from '../support/files';
import { rows, scrollToTop, timeline } from '../support/timeline';
import {
  button,
  choose,
  choosePictures,
  dialog,
  expect,
  goTo,
  restartOffline,
  see,
  shown,
  tap,
  tapAndConfirm,
  test,
  type,
} from './fixtures';

/** The emulator can hide a document's creation from a busy listener: see docs/testing.md. */
async function chatter(estate, nickname) {
  const person = await estate.addResident(undefined, { nickname });
  await db.doc(`blocks/${person.uid}`).set({ blockedIds: [] });
  await db.doc(`chatMarks/${person.uid}`).set({ roomId: estateRoom(estate), rooms: {} });
  return person;
}

const residents = (estate, ...nicknames) =>
  Promise.all(nicknames.map((nickname) => chatter(estate, nickname)));
const box = (page) => page.getByRole('textbox', { name: 'Message' });
const row = (page, text) => rows(page).filter({ hasText: text });

async function say(page, text) {
  await type(page, 'Message', text);
  await tap(page, /^Send$/);
  await expect(box(page)).toHaveValue('');
}

test('acceptance 11: a block hides messages, previews and counts for the blocker only', async ({
  estate,
  open,
}) => {
  const [ann, bo, cai] = await residents(estate, 'Ann', 'Bo', 'Cai');
  const [a, b, c] = await Promise.all(
    [ann, bo, cai].map((person) => open(person, `/chat/${estateRoom(estate)}`)),
  );
  await say(a, 'Good morning');
  await expect(row(a, 'Good morning')).toContainText('Sent');
  await say(b, '<b>Hello</b> <img src=x>');
  await see(a, '<b>Hello</b> <img src=x>');

  await tap(a, 'About Bo');
  await expect(dialog(a)).toContainText('Building 1');
  await expect(dialog(a)).not.toContainText(bo.unit);
  await tap(a, /^Block$/);
  await see(a, 'Block Bo?');
  await tap(dialog(a), /^Block$/);
  await see(a, 'Bo is blocked');
  await say(b, 'Anyone there?');
  await see(c, 'Anyone there?');
  await say(c, 'I am');
  await see(a, 'I am');
  await expect(rows(a)).toHaveCount(2);

  await tap(a, 'Back');
  await goTo(a, 'Chat');
  await say(c, 'Tea at four');
  await see(b, 'Tea at four');
  await say(b, 'Me too');
  await see(c, 'Me too');
  await a.reload();
  await expect(button(a, `${estate.name}, 1 new. Cai: Tea at four`)).toBeVisible();
  await expect(a.getByRole('tab', { name: 'Chat, 1 new' })).toBeVisible();

  await tap(b, 'About Ann');
  await tap(b, 'Start a direct chat');
  await see(b, 'No messages yet');
  await say(b, 'Psst');
  await expect(row(b, 'Psst')).toContainText('this chat is not taking your messages');

  await tap(a, 'Blocked people');
  await tap(a, 'Unblock Bo');
  await see(a, 'Nobody is blocked');
  await tap(a, 'Back');
  await say(b, 'Sorry');
  await expect(button(a, 'Bo, 1 new. Sorry')).toBeVisible();
  await tap(b, 'Psst');
  await tap(b, 'Send again');
  await tap(a, 'Bo, 2 new. Psst');
  await expect(rows(a)).toHaveCount(2);
  await tap(a, 'Back');
  await expect(button(a, 'Bo. Psst')).toBeVisible();
});

test('the list of chats looks past any run of blocked messages', async ({ estate, open }) => {
  const [ann, bo, cai] = await residents(estate, 'Ann', 'Bo', 'Cai');
  await send(cai, estateRoom(estate), { text: 'Tea at four' });
  await Promise.all(Array.from({ length: 26 }, () => send(bo, estateRoom(estate))));
  const others = Array.from({ length: 20 }, (_, index) => `gone${index}`);
  await db.doc(`blocks/${ann.uid}`).set({ blockedIds: [...others, bo.uid] });
  const page = await open(ann, '/chat');
  await expect(button(page, `${estate.name}, 1 new. Cai: Tea at four`)).toBeVisible();
});

test('a message is copied, taken back, or reported and dealt with by the office', async ({
  estate,
  open,
}) => {
  const [ann, bo] = await residents(estate, 'Ann', 'Bo');
  const roomId = await directRoom(ann, bo);
  await send(bo, roomId, { text: 'Between us' });
  const [a, b, office] = await Promise.all([
    open(ann, `/chat/${roomId}`, { permissions: ['clipboard-read', 'clipboard-write'] }),
    open(bo, `/chat/${roomId}`),
    open(estate.manager, '/office/chat-reports', { viewport: deskSize }),
  ]);
  await tap(a, 'Between us');
  await tap(a, 'Copy');
  await see(a, 'Copied');
  expect(await a.evaluate(() => navigator.clipboard.readText())).toBe('Between us');

  await say(b, 'Oops');
  await see(a, 'Oops');
  await tap(b, 'Oops');
  await tap(b, 'Take back');
  await see(a, 'Bo took back a message');

  await say(b, 'Buy my pills');
  await tap(a, 'Buy my pills');
  await tap(a, 'Report this message');
  await choose(a, 'Advert or scam');
  await tap(a, 'Send the report');
  await tap(office, 'Buy my pills');
  await tapAndConfirm(office, 'Hide the message');
  await see(a, 'The office hid a message');
  await expect(timeline(a)).not.toContainText(/pills|Oops/);

  await type(b, 'Message', 'Let me explain');
  await tap(office, 'Mute the sender');
  await see(b, 'The office has muted you');
  await expect(button(b, /^Send$/)).toBeDisabled();
  await tap(office, 'Lift the mute');
  await tap(b, /^Send$/);
  await see(a, 'Let me explain');
  await tap(office, /^Back$/);
  await choose(office, 'Hidden');
  await see(office, 'Buy my pills');
});

test('offline, history shows and the outbox survives restarts, then goes out once, in order', async ({
  estate,
  open,
}) => {
  const [ann, bo] = await residents(estate, 'Ann', 'Bo');
  const roomId = estateRoom(estate);
  await send(bo, roomId, { text: 'Earlier' });
  const page = await open(ann, `/chat/${roomId}`);
  await see(page, 'Earlier');

  const reconnect = await restartOffline(page);
  await see(page, 'You are offline');
  await see(page, 'Earlier');
  await say(page, 'First');
  await tap(page, 'Add a photo');
  await choosePictures(page, await samplePicture());
  await expect(button(page, /^Photo$/)).toBeVisible();
  await say(page, 'Last');
  await type(page, 'Message', 'Half a thought');
  await page.reload();
  await expect(row(page, 'Sends when you are online')).toHaveCount(3);
  await expect(box(page)).toHaveValue('Half a thought');

  // The first one did reach the server, and the phone never heard.
  const id = await page.evaluate(() => JSON.parse(localStorage['user:outbox']).state.unsent[0].id);
  await send(ann, roomId, { id, text: 'First' });
  // The minute's allowance is used up too, so the outbox has to wait for a slot.
  const slots = db.batch();
  for (let slot = 0; slot < 60; slot++) {
    const usedAt = new Date(Date.now() - (slot < 2 ? 57_500 : 0));
    slots.set(db.doc(`users/${ann.uid}/sendSlots/${slot}`), { usedAt });
  }
  await slots.commit();
  await reconnect();
  await expect(row(page, /Sent \d/)).toHaveCount(3);
  await expect(rows(page)).toHaveCount(4);
  expect(await storedMessages(roomId)).toMatchObject([
    { text: 'Earlier' },
    { text: 'First' },
    { picture: { width: 64 } },
    { text: 'Last' },
  ]);
  await tap(page, /^Photo$/);
  await expect(dialog(page).locator('img[src$="/full"]')).toHaveJSProperty('naturalWidth', 64);
});

test('what is too long, too large, no picture or too often is refused, and the draft stays', async ({
  estate,
  open,
}) => {
  const page = await open(await estate.addResident(), `/chat/${estateRoom(estate)}`);
  await say(page, '😀'.repeat(2000));
  await expect(rows(page)).toContainText('Sent');
  await type(page, 'Message', '邻'.repeat(2001));
  await box(page).press('Enter');
  await see(page, 'A message can have 2000 characters. Remove 1 character.');

  const huge = sharp({ create: { width: 8000, height: 7000, channels: 3, background: 'white' } });
  for (const [file, refusal] of [
    [Buffer.concat([await samplePicture(), Buffer.alloc(fileLimits.bytes)]), 'over 10 MB'],
    [Buffer.from('Only words'), 'not a picture that can be read'],
    [await huge.png().toBuffer(), 'more than 52 million pixels'],
  ]) {
    await tap(page, 'Add a photo');
    await choosePictures(page, file);
    await see(page, refusal);
  }
  await expect(box(page)).toHaveValue('邻'.repeat(2001));

  await page.evaluate(() => {
    const outbox = JSON.parse(localStorage['user:outbox']);
    outbox.state.recent = Array(59).fill(Date.now());
    localStorage['user:outbox'] = JSON.stringify(outbox);
  });
  await page.reload();
  await say(page, 'The sixtieth');
  await type(page, 'Message', 'One more');
  await box(page).press('Enter');
  await see(page, 'You can send 60 messages a minute');
  await expect(box(page)).toHaveValue('One more');
});

test('older messages load without a jump, and new ones do not pull a reader down', async ({
  estate,
  open,
}) => {
  const [ann, bo] = await residents(estate, 'Ann', 'Bo');
  const roomId = estateRoom(estate);
  await storeHistory([bo], roomId, 45);
  const page = await open(ann, `/chat/${roomId}`);
  await expect(shown(page, /^Message 45$/)).toBeInViewport();
  await send(bo, roomId, { text: 'Followed' });
  await expect(shown(page, 'Followed')).toBeInViewport();

  // The oldest of the first page lands under the list's header, and must stay there.
  const topOf = async (locator) => Math.round((await locator.boundingBox()).y);
  const offset = async () =>
    (await topOf(row(page, /Message 22$/))) - (await topOf(timeline(page)));
  const { height } = await button(page, 'Earlier messages').locator('..').boundingBox();
  await scrollToTop(page);
  await expect(button(page, 'Earlier messages')).toHaveCount(0);
  await expect.poll(offset).toBeCloseTo(height, -1);

  await send(bo, roomId, { text: 'Meanwhile' });
  await expect(button(page, 'Go to the newest, 1 new')).toBeVisible();
  expect(await offset()).toBeCloseTo(height, -1);
  await tap(page, 'Go to the newest');
  await expect(shown(page, 'Meanwhile')).toBeInViewport();
});

test("the tab's badge counts the direct chats that the list opens with", async ({
  estate,
  open,
}) => {
  const [reader, ...writers] = await residents(estate, ...'RABCDEF');
  for (const writer of writers) await send(writer, await directRoom(writer, reader));
  const page = await open(reader, '/chat');
  await expect(button(page, /Hello/)).toHaveCount(5);
  await expect(page.getByRole('tab', { name: /^Chat/ })).toHaveAccessibleName(/\b5\b/);
});
