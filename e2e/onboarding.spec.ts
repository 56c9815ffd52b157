import { randomInt, randomUUID } from 'node:crypto';
import { TOTP } from 'otpauth';
import { expect, test } from './support/fixtures';

async function signUp(phone, backend) {
  const email = `${randomUUID()}@example.com`;
  await phone.launch();
  await phone.tap('Create an account');
  await phone.fill({ 'Your name': 'Ray Dalton', Email: email, Password: 'a long password' });
  await phone.tap('Continue');
  await phone.fill({ '6-digit code': await backend.readCode(email) });
  await phone.tap('Continue');
  await expect(phone.getText('Protect your account')).toBeVisible();
  return email;
}

async function enrollBySms(phone, backend) {
  const localNumber = randomInt(2_000_000, 9_999_999);
  await phone.fill({ 'Mobile number': `(830) ${localNumber}` });
  await phone.tap('Continue');
  await phone.fill({ '6-digit code': await backend.readCode(`+1830${localNumber}`) });
  await phone.tap('Verify');
}

async function createCompany(phone) {
  await phone.tap('I saved them');
  await phone.fill({ 'Company name': 'Dalton Wells' });
  await phone.tap('Create company');
  await expect(phone.getText('Step 1 of 3')).toBeVisible();
}

test('acceptance 1: a new owner completes setup and adds a customer, site and well', async ({
  phone,
  backend,
}) => {
  const email = await signUp(phone, backend);
  await enrollBySms(phone, backend);
  await createCompany(phone);
  await phone.fill({ 'Tax ID': '12-3456789', 'License number': '59214', Insurance: 'Mutual GL-1' });
  await phone.tap('Add a logo');
  await phone.pickImage(() => phone.tap('Choose from library'), 'e2e/files/logo.png');
  await expect(phone.getText('4 of 4 done')).toBeVisible();
  await phone.tap('Continue');
  await phone.tap('Add item');
  await phone.fill({ 'Item name': 'Submersible pump', Price: '$1,250.50' });
  await phone.tap('Save');
  await expect(phone.getText('$1,250.50')).toBeVisible();
  await phone.tap('Continue');
  await phone.fill({ 'Tax rate': '8.25' });
  await phone.tap('Finish');

  await phone.openTab('Customers');
  await expect(phone.getText('Add your first customer')).toBeVisible();
  await phone.tap('Add customer');
  await phone.fill({
    Name: 'Dana Whitfield',
    Address: '4182 Quarry Ridge Rd',
    'Total depth': '240',
  });
  await phone.tap('Save');

  await expect(phone.getButton(/House well.*240 ft deep/)).toBeVisible();
  await expect
    .poll(() =>
      backend.queryDatabase(
        `select tax_rate, time_zone, depth_ft, content_type from users
         join companies using (company_id) join wells using (company_id)
         join files on files.id = logo_file_id where users.email = $1`,
        [email],
      ),
    )
    .toEqual([
      { tax_rate: 8.25, time_zone: 'America/Chicago', depth_ft: 240, content_type: 'image/jpeg' },
    ]);
});

test('each setup step can be skipped and is then offered on Today', async ({ phone, backend }) => {
  await signUp(phone, backend);
  await enrollBySms(phone, backend);
  await createCompany(phone);

  for (const step of [1, 2, 3]) {
    await expect(phone.getText(`Step ${step} of 3`)).toBeVisible();
    await phone.tap('Skip');
  }

  await expect(phone.getButton(/Company details/)).toBeVisible();
  await expect(phone.getButton(/Price book/)).toBeVisible();
  await expect(phone.getButton(/Quote defaults/)).toBeVisible();
});

test('an authenticator app can be chosen as the second step', async ({ phone, backend }) => {
  await signUp(phone, backend);
  await phone.tapText('Authenticator app');
  await phone.tap('Continue');
  const secret = (await phone.page.getByTestId('setup-key').textContent()).replaceAll(' ', '');

  await phone.fill({ '6-digit code': new TOTP({ secret }).generate() });
  await phone.tap('Verify');
  await phone.tap('I saved them');

  await expect(phone.getText('Set up your company')).toBeVisible();
});

test('a recovery code from sign-up signs in on another phone', async ({
  phone,
  openPhone,
  backend,
}) => {
  const email = await signUp(phone, backend);
  await enrollBySms(phone, backend);
  const code = await phone.page.getByTestId('recovery-code').first().textContent();
  const newPhone = await openPhone();
  await newPhone.launch();

  await newPhone.fill({ Email: email, Password: 'a long password' });
  await newPhone.tap('Sign in');
  await newPhone.tap('Use a recovery code');
  await newPhone.fill({ 'Recovery code': code });
  await newPhone.tap('Verify');

  await expect(newPhone.getText('Set up your company')).toBeVisible();
});

test('a member signs in with a password and a texted code', async ({ phone, backend }) => {
  const owner = await backend.createOwner();
  await phone.launch();

  await phone.fill({ Email: owner.account.email, Password: owner.password });
  await phone.tap('Sign in');
  await phone.fill({ '6-digit code': await backend.readCode(owner.smsPhone) });
  await phone.tap('Verify');

  await expect(phone.page.getByRole('tab', { name: 'Today' })).toBeVisible();
});
