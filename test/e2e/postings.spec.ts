import { appoint } from '../../dev/demo/enrolment';
import { samplePdf, samplePicture } from '../support/files';
import {
  button,
  choose,
  chooseFiles,
  choosePictures,
  dialog,
  expect,
  restartOffline,
  see,
  tap,
  test,
  type,
} from './fixtures';

async function publish(office) {
  await tap(dialog(office), /^Publish$/);
  await tap(office, 'Publish for good');
  await expect(button(office, 'Post a correction')).toBeVisible();
}

test('a posting with attachments is previewed, published and corrected, and reads offline', async ({
  estate,
  open,
}) => {
  const [resident, clerk] = [await estate.addResident(), await estate.addResident()];
  await appoint(clerk.uid, estate.estateId, { duty: 'clerk' });
  const [page, office] = await Promise.all([open(resident, '/postings'), open(clerk, '/postings')]);
  await see(page, 'Nothing is posted here yet');
  await expect(button(page, 'Compose a posting')).toHaveCount(0);

  await tap(office, 'Compose a posting');
  await tap(office, 'Preview');
  await see(office, 'Fill this in');
  await choose(office, 'Accounts');
  await type(office, 'Title', 'Shared income');
  await type(office, 'Text', 'It came to <b>¥40,850</b>.');
  await tap(office, 'Add a photo');
  await choosePictures(office, await samplePicture());
  await chooseFiles(office, 'Add a PDF', {
    name: '明细.pdf',
    mimeType: 'application/pdf',
    buffer: samplePdf,
  });
  await see(office, '明细.pdf');
  await expect(office.getByRole('progressbar', { name: 'Uploading' })).toHaveCount(0);
  await tap(office, 'Preview');
  await see(dialog(office), 'It came to <b>¥40,850</b>.');
  await publish(office);
  await expect(button(page, /Shared income.*2 attachments/)).toBeVisible();

  await tap(office, 'Post a correction');
  await type(office, 'Text', 'It came to ¥42,650.');
  await tap(office, 'Preview');
  await publish(office);

  await expect(button(page, /Correction.*¥42,650/)).toBeVisible();
  await choose(page, 'Works');
  await see(page, 'Nothing is posted here yet');

  await restartOffline(page);
  await see(page, 'You are offline. Last updated');
  await tap(page, /Replaced.*¥40,850/);
  await expect(button(page, '明细.pdf')).toBeVisible();
  await tap(page, 'Read the correction');
  await see(page, 'It came to ¥42,650.');
  await tap(page, 'Read what it said before');
  await see(page, 'This posting has been corrected');
});
