import { readFile } from 'node:fs/promises';
import type { Company } from '@domain/company/records';
import { DomainError } from '@domain/errors';
import { Router } from 'express';
import sharp from 'sharp';
import { sendPage } from '../../pages/sendPage';
import { resolveServerPath } from '../../paths';
import type { Services } from '../../services';
import { sendLogo } from '../files/sendLogo';
import { loadFile } from '../files/service';
import { getCompany } from './pageContext';

const iconSizes = [192, 512];
const pageColor = '#faf9f6';
const publicCacheControl = 'public, max-age=3600';

function readAsset(fileName: string): Promise<Buffer> {
  return readFile(resolveServerPath(`assets/home/${fileName}`));
}

async function renderIcon(services: Services, company: Company, size: number): Promise<Buffer> {
  if (company.logoFileId === null) {
    return sharp(await readAsset('icon.png'))
      .resize(size)
      .png()
      .toBuffer();
  }
  const logo = await loadFile(services, company.id, company.logoFileId);
  // The margin keeps the logo inside the shape to which a launcher crops an icon.
  const margin = Math.round(size * 0.2);
  const background = '#ffffff';
  return sharp(logo.content)
    .flatten({ background })
    .resize(size - 2 * margin, size - 2 * margin, { fit: 'contain', background })
    .extend({ top: margin, bottom: margin, left: margin, right: margin, background })
    .png()
    .toBuffer();
}

/** What a browser needs to install the app. It is all public, and holds no customer's data. */
export function createInstallRouter(services: Services): Router {
  return Router()
    .get('/manifest.webmanifest', (request, response) => {
      const homeUrl = `${request.baseUrl}/`;
      response.type('application/manifest+json').json({
        id: homeUrl,
        name: getCompany(response).name,
        description: 'Follow your well’s care and request service.',
        start_url: homeUrl,
        scope: homeUrl,
        display: 'standalone',
        background_color: pageColor,
        theme_color: pageColor,
        icons: iconSizes.map(size => ({
          src: `${homeUrl}icons/${size}.png`,
          sizes: `${size}x${size}`,
          type: 'image/png',
          purpose: 'any maskable',
        })),
      });
    })
    .get('/icons/:size.png', async (request, response) => {
      const size = Number(request.params.size);
      if (!iconSizes.includes(size)) {
        throw new DomainError('not_found');
      }
      const icon = await renderIcon(services, getCompany(response), size);
      response.set('Cache-Control', publicCacheControl).type('png').send(icon);
    })
    .get('/logo', (_request, response) =>
      sendLogo(services, response, getCompany(response), publicCacheControl),
    )
    .get('/serviceWorker.js', async (_request, response) => {
      response.type('js').send(await readAsset('serviceWorker.js'));
    })
    .get('/offline', (_request, response) => {
      // The logo is not among the files that the service worker stores.
      sendPage(response, 'home/offline', { site: { name: getCompany(response).name } });
    });
}
