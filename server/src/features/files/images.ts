import { DomainError } from '@domain/errors';
import sharp from 'sharp';
import type { FileContent } from '../../http/operation';

export const maxUploadBytes = 10_000_000;
const maxInputPixels = 50_000_000;
const maxEdgePixels = 2048;

// Only these decoders are enabled, so that SVG and rarer formats are never parsed.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});

/** Re-encodes an upload upright and without metadata: as PNG if it has alpha, otherwise JPEG. */
export async function normalizeImage(upload: Buffer): Promise<FileContent> {
  try {
    const image = sharp(upload, { limitInputPixels: maxInputPixels })
      .rotate()
      .resize(maxEdgePixels, maxEdgePixels, { fit: 'inside', withoutEnlargement: true });
    const format = (await image.metadata()).hasAlpha ? 'png' : 'jpeg';
    return { contentType: `image/${format}`, content: await image.toFormat(format).toBuffer() };
  } catch {
    throw new DomainError('unsupported_image');
  }
}
