import { DomainError } from '@domain/errors';
import express, { Router, type RequestHandler } from 'express';
import { gatewayEventSchema, signatureHeader } from '../../gateways/paymentProtocol';
import { parseInput } from '../../http/schemas';
import type { Services } from '../../services';
import { findAccountRow } from './accountRow';
import { applyGatewayEvent } from './events';

const parseRaw = express.raw({ type: 'application/json', limit: '1mb' });

const readRawBody: RequestHandler = (request, response, next) => {
  parseRaw(request, response, error => next(error && new DomainError('malformed_request')));
};

function parseJson(body: Buffer): unknown {
  try {
    return JSON.parse(body.toString());
  } catch {
    throw new DomainError('malformed_request');
  }
}

export function createPaymentWebhookRouter({ database, gateways }: Services): Router {
  return Router().post('/', readRawBody, async (request, response) => {
    const body: Buffer = request.body ?? Buffer.alloc(0);
    if (!gateways.payments?.verifySignature(body, request.get(signatureHeader) ?? '')) {
      throw new DomainError('invalid_signature');
    }
    const event = parseInput(gatewayEventSchema, parseJson(body));
    // The event of a closed company is acknowledged, so that the gateway stops sending it.
    if (await findAccountRow(database, event.accountId)) {
      await applyGatewayEvent(database, event);
    }
    response.status(204).end();
  });
}
