import { openPumpBrands } from './support/brands';
import { expect, test } from './support/fixtures';
import { saveBrand, saveSeats, signInOnWeb } from './support/webAccount';

test("an owner's changes are listed in the history, newest first", async ({ page, backend }) => {
  await signInOnWeb(page, backend, await backend.createOwner());
  await saveSeats(page, '6');
  await page.getByRole('button', { name: 'Turn on Mechanics' }).click();

  await page.getByRole('link', { name: 'History' }).click();

  await expect(page.getByRole('listitem')).toContainText([
    /Mechanics turned on\s*Olive Owner/,
    /Seats changed from 3 to 6/,
  ]);
});

test('seats cannot go below those in use', async ({ page, backend }) => {
  const owner = await backend.createOwner();
  await backend.createMember(owner, 'tech');
  await signInOnWeb(page, backend, owner);

  await saveSeats(page, '1');

  await expect(page.getByRole('alert')).toContainText('Your team uses 2 seats');
});

test("a brand assigned on the web is unlocked on the member's phone", async ({
  page,
  openPhone,
  backend,
}) => {
  const owner = await backend.createOwner();
  const technician = await backend.createMember(owner, 'tech', 'Cody Marsh');
  await signInOnWeb(page, backend, owner);

  await saveBrand(page, 'Cody Marsh', 'Grundfos');

  await expect(page.getByRole('status')).toHaveText('Brand saved.');
  const phone = await openPhone();
  await phone.launch(technician);
  await openPumpBrands(phone);
  await expect(phone.getText('In your plan')).toBeVisible();
});

test('a technician is told that the plan is for owners', async ({ page, backend }) => {
  const technician = await backend.createMember(await backend.createOwner(), 'tech');

  await signInOnWeb(page, backend, technician);

  await expect(page.getByRole('alert')).toContainText('Only an owner can manage the plan');
});

test('the plan page fits a 320-point phone with a long name', async ({ page, backend }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await signInOnWeb(page, backend, await backend.createOwner('Wolfeschlegelsteinhausen'.repeat(3)));

  await expect(page.getByRole('heading', { name: 'Seats' })).toBeVisible();
  expect(await page.evaluate('document.documentElement.scrollWidth')).toBe(320);
});
