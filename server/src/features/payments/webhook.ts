import { Router } from 'express';
import type { Services } from '../../services';

export function createPaymentWebhookRouter(_services: Services): Router {
  return Router();
}
