import path from 'node:path';

export const photoFile = path.join(__dirname, '../files/logo.png');

export async function drawSignature({ page }) {
  const pad = page.getByRole('img', { name: 'Signature pad' });
  await pad.hover();
  const { x, y, width, height } = await pad.boundingBox();
  await page.mouse.move(x + width * 0.15, y + height * 0.6);
  await page.mouse.down();
  for (let index = 1; index <= 40; index++) {
    await page.mouse.move(
      x + width * (0.15 + index / 60 + Math.cos(index * 0.8) * 0.04),
      y + height * (0.55 + Math.sin(index * 0.8) * (0.3 - index / 200)),
    );
  }
  await page.mouse.up();
}

export async function addJobPhoto(phone) {
  await phone.tap('Add photo');
  await phone.pickImage(() => phone.tap(/Take a photo/), photoFile);
}

export async function addJobNote(phone, text) {
  await phone.tap('Add note');
  await phone.fill({ Note: text });
  await phone.tap('Save');
}
