// These run for every customer when the list opens. On Hermes a regular expression literal is
// allocated on each evaluation, and `replace` and `normalize` cost far more than `test`.
const irregularCharacterPattern = /[^a-z0-9 ]| {2}/;
const nonAsciiPattern = /[^ -~]/;
const ignoredCharacterPattern = /[\u0300-\u036f'’]/g;
const separatorPattern = /[\s.,;:#&()/-]+/g;

/** Lower case, without accents or apostrophes, and with one space for other punctuation. */
export function normalizeText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (!irregularCharacterPattern.test(lowerCaseText)) {
    return lowerCaseText.trim();
  }
  const decomposed = nonAsciiPattern.test(text)
    ? text.normalize('NFD').toLowerCase()
    : lowerCaseText;
  return decomposed.replace(ignoredCharacterPattern, '').replace(separatorPattern, ' ').trim();
}

/** The digits of a phone number in any spelling, without the North American country code. */
export function normalizePhone(phone: string): string {
  let digits = '';
  for (let index = 0; index < phone.length; index++) {
    const character = phone[index] as string;
    if (character >= '0' && character <= '9') {
      digits += character;
    }
  }
  const hasCountryCode =
    digits[0] === '1' && (digits.length === 11 || phone.trimStart().startsWith('+1'));
  return hasCountryCode ? digits.slice(1) : digits;
}
