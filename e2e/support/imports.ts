export function getSamplePath(name) {
  return `server/test/fixtures/imports/${name}.csv`;
}

export function buildCsvFile(name, lines) {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
}

export async function chooseFile(phone, file, buttonName = 'Choose a file') {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap(buttonName);
  await (await chooser).setFiles(file);
}

/** Opens the Import screen from the empty Customers list of `member`. */
export async function openImport(phone, member) {
  await phone.launch(member);
  await phone.openTab('Customers');
  await phone.tap('Import a spreadsheet');
}
