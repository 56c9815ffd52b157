import { Router } from 'express';
import type { Services } from '../../services';

export function createHomeownerRouter(_services: Services): Router {
  return Router();
}
