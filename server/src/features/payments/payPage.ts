import { Router } from 'express';
import type { Services } from '../../services';

export function createPayPageRouter(_services: Services): Router {
  return Router();
}
