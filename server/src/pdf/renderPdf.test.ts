import { expect, test } from 'vitest';
import { readPdfPages } from '../../test/pdfText';
import { renderPdf } from './renderPdf';
import { applyTextStyle } from './theme';

const frame = {
  letterhead: { company: { name: 'Test Wells' }, logo: null },
  title: 'Invoice',
  subtitle: 'INV-0001',
};

async function renderText(text) {
  const content = await renderPdf(frame, pdf => applyTextStyle(pdf, 'body').text(text));
  return readPdfPages(content).join('\n');
}

test('a letter stays searchable after an earlier document used it only with an accent', async () => {
  await renderText('Ž');

  const text = await renderText('Zeke');

  expect(text).toContain('Zeke');
});
