export async function submitWebPassword(page, member, password = member.password) {
  await page.goto('/web');
  await page.getByLabel('Email').fill(member.account.email);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export async function submitWebCode(page, code) {
  await page.getByLabel('Code').fill(code);
  await page.getByRole('button', { name: 'Verify' }).click();
}

export async function signInOnWeb(page, backend, member) {
  await submitWebPassword(page, member);
  await submitWebCode(page, await backend.readCode(member.smsPhone));
}

export async function saveSeats(page, seats) {
  await page.getByLabel('Seats in your plan').fill(seats);
  await page.getByRole('button', { name: 'Save seats' }).click();
}

export async function saveBrand(page, memberName, brand) {
  await page.getByRole('combobox', { name: `Brand for ${memberName}` }).selectOption(brand);
  await page.getByRole('button', { name: `Save brand for ${memberName}` }).click();
}
