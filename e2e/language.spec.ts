import { expect, test } from './support/fixtures';

function chooseLanguage(phone, name) {
  return phone.page.getByRole('radio', { name }).click();
}

test('a chosen language reaches screens that are already open', async ({ phone, backend }) => {
  await phone.launch(await backend.openDemoSession('ray'));
  await phone.openTab('Board');
  await expect(phone.getText(/^Unassigned/)).toBeVisible();
  await phone.openTab('Money');
  await expect(phone.getText(/days late/)).toBeVisible();
  await phone.openTab('More');
  await phone.tap('Settings');

  await chooseLanguage(phone, 'Español');

  await phone.openTab('Dinero');
  await expect(phone.getText(/días de atraso/)).toBeVisible();
  await phone.openTab('Agenda');
  await expect(phone.getText(/^Sin asignar/)).toBeVisible();
});

test('a chosen language survives a restart and a sign-out', async ({ phone, backend }) => {
  await phone.launch(await backend.createOwner());
  await phone.openTab('More');
  await phone.tap('Settings');
  await chooseLanguage(phone, 'Español');
  await expect(phone.getText('Ajustes')).toBeVisible();

  await phone.restart();
  await phone.openTab('Más');
  await phone.tapText('Cerrar sesión');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Cerrar sesión' }).click();

  await expect(phone.getButton('Iniciar sesión')).toBeVisible();
});

test.describe('a device in Spanish', () => {
  test.use({ locale: 'es-MX' });

  test('starts in Spanish, with its errors', async ({ phone }) => {
    await phone.page.goto('/');

    await phone.fill({ Correo: 'nadie@example.com', Contraseña: 'una contraseña equivocada' });
    await phone.tap('Iniciar sesión');

    await expect(phone.getText('El correo y la contraseña no coinciden.')).toBeVisible();
  });

  test('can be switched to English', async ({ phone, backend }) => {
    await phone.launch(await backend.createOwner());
    await phone.openTab('Más');
    await phone.tap('Ajustes');

    await chooseLanguage(phone, 'English');

    await expect(phone.getText('Appearance')).toBeVisible();
  });
});
