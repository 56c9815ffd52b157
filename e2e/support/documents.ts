import { readFile } from 'node:fs/promises';
import { readPdfPages } from '../../server/test/pdfText';

/** Taps the button named `name`, and returns the PDF that the app then shares. */
export async function sharePdf(phone, name) {
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap(name)]);
  const pages = readPdfPages(await readFile(await download.path()));
  return { fileName: download.suggestedFilename(), text: pages.join('\n') };
}

export function markPaymentsReady(backend, { companyId }) {
  return backend.queryDatabase(
    "update billing_settings set payment_status = 'ready' where company_id = $1",
    [companyId],
  );
}
