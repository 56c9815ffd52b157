import { Router } from 'express';
import type { Services } from '../services';

type Readiness = 'ok' | 'stopping' | 'database_unreachable';

async function checkReadiness({ shutdown, pool }: Services): Promise<Readiness> {
  if (shutdown.signal.aborted) {
    return 'stopping';
  }
  return pool.query('select').then(
    () => 'ok',
    () => 'database_unreachable',
  );
}

/** Liveness ignores PostgreSQL, because restarting this process would not bring it back. */
export function createHealthRouter(services: Services): Router {
  return Router()
    .get('/live', (_request, response) => {
      response.set('Cache-Control', 'no-store').json({ status: 'ok' });
    })
    .get('/ready', async (_request, response) => {
      const status = await checkReadiness(services);
      response
        .status(status === 'ok' ? 200 : 503)
        .set('Cache-Control', 'no-store')
        .json({ status });
    });
}
