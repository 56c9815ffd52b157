import { recordQuoteAcceptance, recordQuoteDecline } from '@domain/billing/quoteRules';
import { DomainError } from '@domain/errors';
import { requireRecord } from '@domain/rule';
import type { Request, Router } from 'express';
import { z } from 'zod';
import { parseInput, textSchema } from '../../http/schemas';
import { runCompanyWrite, runRuleSteps } from '../../records/companyWrite';
import type { Services } from '../../services';
import type { DocumentLink } from './documentLinks';
import { createFormHandler, createHostedPageRouter } from './hostedPage';
import { calculateRevision } from './revision';

const acceptanceSchema = z.object({ name: textSchema, revision: textSchema });

export function createQuotePageRouter(services: Services): Router {
  async function acceptQuote(
    { companyId, documentId }: DocumentLink,
    { body }: Request,
  ): Promise<void> {
    const { name, revision } = parseInput(acceptanceSchema, body);
    await runCompanyWrite(services.database, companyId, async write => {
      const quote = await runRuleSteps(write, requireRecord('quote', documentId));
      if (revision !== calculateRevision(quote)) {
        throw new DomainError('quote_changed');
      }
      const context = { companyId, occurredAt: new Date().toISOString() };
      const { changes } = await runRuleSteps(write, recordQuoteAcceptance(quote.id, name, context));
      await write.saveChanges(changes);
    });
  }

  async function declineQuote({ companyId, documentId }: DocumentLink): Promise<void> {
    await runCompanyWrite(services.database, companyId, async write => {
      const context = { companyId, occurredAt: new Date().toISOString() };
      await write.saveChanges(await runRuleSteps(write, recordQuoteDecline(documentId, context)));
    });
  }

  return createHostedPageRouter(services, 'quote')
    .post('/:token/accept', createFormHandler(services, 'quote', acceptQuote))
    .post('/:token/decline', createFormHandler(services, 'quote', declineQuote));
}
