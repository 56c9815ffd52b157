/** Lower case, without accents or apostrophes, and with one space for other punctuation. */
export function normalizeText(text: string): string {
  // `normalize` is slow on Hermes, and most text has nothing to decompose.
  const decomposed = /[^ -~]/.test(text) ? text.normalize('NFD') : text;
  return decomposed
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[\s.,;:#&()/-]+/g, ' ')
    .trim();
}

/** The digits of a phone number in any spelling, without the North American country code. */
export function normalizePhone(phone: string): string {
  return phone
    .replace(/^\s*\+1/, '')
    .replace(/\D/g, '')
    .replace(/^1(?=\d{10}$)/, '');
}
