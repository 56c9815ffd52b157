import { inflateSync } from 'node:zlib';

// Reads only what pdfkit writes: deflated streams, and text as glyph IDs with a ToUnicode map.

function listHexStrings(text: string): string[] {
  return [...text.matchAll(/<([\da-f ]*)>/g)].map(([, hex]) => hex.replaceAll(' ', ''));
}

/** The text of each page, with one line per drawn line. A missing glyph reads as U+0000. */
export function readPdfPages(content: Buffer): string[] {
  const source = content.toString('latin1');
  const objects = new Map(
    [...source.matchAll(/^(\d+) 0 obj\n(.*?)\nendobj$/gms)].map(([, id, body]) => [id, body]),
  );
  const resolveEntry = (body: string, key: string) =>
    objects.get(body.match(`/${key} (\\d+) 0 R`)[1]);
  const readStream = (body: string) =>
    inflateSync(Buffer.from(body.match(/stream\n(.*)\nendstream/s)[1], 'latin1')).toString();

  function readGlyphTexts(fontName: string): string[] {
    const map = readStream(resolveEntry(resolveEntry(source, fontName), 'ToUnicode'));
    return listHexStrings(map.match(/\[.*\]/g).join('')).map(hex =>
      Buffer.from(hex, 'hex').swap16().toString('utf16le'),
    );
  }

  function readLine(textObject: string): string {
    const glyphTexts = readGlyphTexts(textObject.match(/\/(F\d+) /)[1]);
    const glyphIds = listHexStrings(textObject).join('').match(/.{4}/g) ?? [];
    return glyphIds.map(id => glyphTexts[parseInt(id, 16)]).join('');
  }

  return [...objects.values()]
    .filter(body => body.includes('/Type /Page\n'))
    .map(page => readStream(resolveEntry(page, 'Contents')).match(/^BT$.*?^ET$/gms))
    .map(textObjects => textObjects.map(readLine).join('\n'));
}
