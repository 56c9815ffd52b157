import { buffer } from 'node:stream/consumers';
import { joinDetails } from '@domain/format';
import PDFDocument from 'pdfkit';
import { drawLetterhead, type Letterhead } from './letterhead';
import { applyTextStyle, page, spacing, type Pdf } from './theme';

export const pdfContentType = 'application/pdf';

interface PdfFrame {
  letterhead: Letterhead;
  /** Such as "Invoice". */
  title: string;
  /** Such as the number or the date. */
  subtitle: string;
}

function drawFooters(pdf: Pdf, text: string): void {
  const pageCount = pdf.bufferedPageRange().count;
  const top = page.bottom + spacing.large;
  // With a `height`, pdfkit writes below the bottom margin without starting a page.
  const box = { height: 14, ellipsis: true };
  for (let index = 0; index < pageCount; index++) {
    pdf.switchToPage(index);
    applyTextStyle(pdf, 'secondary')
      .text(text, page.left, top, { ...box, width: page.width - 90 })
      .text(`Page ${index + 1} of ${pageCount}`, page.left, top, {
        ...box,
        width: page.width,
        align: 'right',
      });
  }
}

/** Puts what `drawBody` draws between the letterhead and numbered footers. */
export function renderPdf(frame: PdfFrame, drawBody: (pdf: Pdf) => void): Promise<Buffer> {
  const name = joinDetails(frame.title, frame.subtitle);
  const companyName = frame.letterhead.company.name;
  const pdf = new PDFDocument({
    size: 'LETTER',
    margins: {
      top: page.top,
      left: page.left,
      right: page.left,
      bottom: page.height - page.bottom,
    },
    // No default font is loaded, because all text goes through `applyTextStyle`.
    font: '',
    bufferPages: true,
    lang: 'en-US',
    info: { Title: name, Author: companyName },
  });
  drawLetterhead(pdf, frame.letterhead, frame);
  drawBody(pdf);
  drawFooters(pdf, joinDetails(name, companyName));
  pdf.end();
  return buffer(pdf);
}
