import type { Response } from 'express';
import { renderView } from '../views';

/**
 * Sends `views/<templateName>.eta`, which sees `response.locals` and `data`. The layout,
 * `views/page.eta`, reads `site` (`{ name, logoUrl }`) and `homeUrl` from either.
 */
export function sendPage(response: Response, templateName: string, data: object = {}): void {
  response
    .set('Cache-Control', 'no-store')
    .send(renderView(templateName, { ...response.locals, ...data }));
}
