import { Router } from 'express';
import type { Services } from '../../services';

export function createQuotePageRouter(_services: Services): Router {
  return Router();
}
