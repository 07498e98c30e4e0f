import { button, dialog, expect, see, tap, test, type } from './fixtures';

test('a new member is asked for a nickname until they choose one', async ({ estate, open }) => {
  const page = await open(await estate.addResident(undefined, { nickname: 'Neighbour 1234' }));
  await tap(page, /Choose a nickname.*Neighbour 1234/);
  await tap(page, 'Change nickname');
  await type(page, 'Nickname', 'Robin');
  await tap(dialog(page), /^Save$/);
  await tap(page, /^Back$/);
  await see(page, 'Nothing needs you right now');
});

test('an applicant can call the office, and staff are not told to join first', async ({
  estate,
  open,
}) => {
  const applicant = await open(await estate.addApplicant());
  await expect(button(applicant, 'Call the office')).toBeVisible();

  const manager = await open(estate.manager);
  await expect(button(manager, 'Do you live here too?')).toBeVisible();
  await expect(manager.getByText('Join your household first')).toHaveCount(0);
  await tap(manager, 'Do you live here too?');
  await expect(manager).toHaveURL('/join');
});
