import { randomUUID } from 'node:crypto';
import type { DocumentType } from '@domain/billing/records';
import { getBalanceCents, getDisplayStatus } from '@domain/billing/status';
import { toCalendarDate } from '@domain/calendar';
import { DomainError } from '@domain/errors';
import { formatCents, formatFullDate, formatNumber, joinDetails } from '@domain/format';
import { calculateLineCents } from '@domain/money';
import { requireRecord } from '@domain/rule';
import { Router, type Request, type RequestHandler, type Response } from 'express';
import { contentSecurityPolicy } from 'helmet';
import { isServedOverHttps } from '../../config';
import { getRequestServices } from '../../http/requestLogger';
import { parseInput } from '../../http/schemas';
import { reportRefusal } from '../../pages/errorPage';
import { sendPage } from '../../pages/sendPage';
import { runRuleSteps } from '../../records/companyWrite';
import { readSnapshot } from '../../records/readSnapshot';
import type { Services } from '../../services';
import { consumeAttempt } from '../auth/attemptLimits';
import { formatFileBaseName } from '../documents/documentText';
import { renderDocumentPdf } from '../documents/pdf';
import { sendLogo } from '../files/sendLogo';
import { checkoutFormSchema, confirmCheckout, startCheckout } from './checkout';
import { getDocumentUrl, resolveDocumentToken, type DocumentLink } from './documentLinks';
import { findHostedDocument } from './hostedDocument';
import { describeCheckout, listPaymentSummaries } from './paymentText';
import { calculateRevision } from './revision';

type PageRequest = Request<{ token: string }>;

interface PageState {
  link: DocumentLink;
  /** Why the submitted form was refused. */
  errorText?: string;
  /** The checkout that the customer has just returned from. */
  checkoutId?: string;
}

const checkoutIdPattern = /^[0-9a-f]{64}$/;

/** Also refuses a draft, which the customer has not been given. */
async function requireLink(
  services: Services,
  type: DocumentType,
  token: string,
): Promise<DocumentLink> {
  const link = await resolveDocumentToken(services, token);
  if (link?.type !== type) {
    throw new DomainError('not_found');
  }
  const scope = { database: services.database, companyId: link.companyId };
  if ((await runRuleSteps(scope, requireRecord(type, link.documentId))).status === 'draft') {
    throw new DomainError('not_found');
  }
  return link;
}

function getPagePath({ baseUrl, params }: PageRequest): string {
  return `${baseUrl}/${params.token}`;
}

async function sendDocumentPage(
  services: Services,
  request: PageRequest,
  response: Response,
  { link, errorText, checkoutId }: PageState,
): Promise<void> {
  const { companyId, type } = link;
  const hosted = await readSnapshot(services, companyId, findHostedDocument(link));
  const { company, document, issuedInvoice, payments } = hosted;
  const pagePath = getPagePath(request);
  const checkoutPayment = payments.find(({ externalId }) => externalId === checkoutId);
  sendPage(response, `payments/${type}`, {
    ...hosted,
    site: { name: company.name, logoUrl: company.logoFileId && `${pagePath}/logo` },
    pagePath,
    status: getDisplayStatus(document, hosted.today),
    balanceCents: getBalanceCents(document),
    paymentRows: link.hasPaymentDetails ? listPaymentSummaries(payments) : [],
    revision: calculateRevision(document),
    invoiceUrl:
      issuedInvoice &&
      (await getDocumentUrl(services, {
        ...link,
        type: 'invoice',
        documentId: issuedInvoice.id,
      })),
    canPayOnline: hosted.isAccountReady && services.gateways.payments !== null,
    checkoutNotice: checkoutId && describeCheckout(checkoutPayment),
    isConfirming: checkoutId !== undefined && !checkoutPayment,
    formId: randomUUID(),
    typedValues: request.body ?? {},
    errorText,
    calculateLineCents,
    formatCents,
    formatFullDate,
    formatNumber,
    joinDetails,
    formatInstant: (instant: string) => formatFullDate(toCalendarDate(instant, company.timeZone)),
  });
}

/** Redirects to the address that `submit` returns, or to the page. A refusal shows on the page. */
export function createFormHandler(
  services: Services,
  type: DocumentType,
  submit: (link: DocumentLink, request: Request) => Promise<string | void>,
): RequestHandler<{ token: string }> {
  return async (request, response) => {
    const link = await requireLink(services, type, request.params.token);
    try {
      response.redirect(303, (await submit(link, request)) ?? getPagePath(request));
    } catch (error) {
      const errorText = reportRefusal(response, error);
      await sendDocumentPage(services, request, response, { link, errorText });
    }
  };
}

/** The routes that the quote page and the pay page share. The token is the only credential. */
export function createHostedPageRouter(services: Services, type: DocumentType): Router {
  const { config, database, gateways } = services;
  // Browsers apply form-action to the redirect that follows a post, here to the gateway.
  const allowGatewayRedirect = contentSecurityPolicy({
    directives: {
      formAction: ["'self'", () => gateways.payments?.origin ?? ''],
      upgradeInsecureRequests: isServedOverHttps(config) ? [] : null,
    },
  });

  return Router()
    .use(allowGatewayRedirect)
    .use(async (request, _response, next) => {
      await consumeAttempt(services, 'hostedPage', request.ip ?? '');
      next();
    })
    .get('/:token', async (request, response) => {
      const link = await requireLink(services, type, request.params.token);
      const checkoutId = checkoutIdPattern.exec(String(request.query.payment))?.[0];
      if (checkoutId) {
        await confirmCheckout(getRequestServices(services, request), link.companyId, checkoutId);
      }
      await sendDocumentPage(services, request, response, { link, checkoutId });
    })
    .post(
      '/:token',
      createFormHandler(services, type, (link, request) =>
        startCheckout(
          getRequestServices(services, request),
          link,
          parseInput(checkoutFormSchema, request.body),
        ),
      ),
    )
    .get('/:token/pdf', async (request, response) => {
      const link = await requireLink(services, type, request.params.token);
      const { companyId, documentId, hasPaymentDetails } = link;
      const document = await runRuleSteps({ database, companyId }, requireRecord(type, documentId));
      const content = await renderDocumentPdf(services, companyId, link, { hasPaymentDetails });
      response
        .attachment(`${formatFileBaseName(document)}.pdf`)
        .set('Cache-Control', 'no-store')
        .send(content);
    })
    .get('/:token/logo', async (request, response) => {
      const { companyId } = await requireLink(services, type, request.params.token);
      const scope = { database, companyId };
      const company = await runRuleSteps(scope, requireRecord('company', companyId));
      await sendLogo(services, response, company, 'private, max-age=3600');
    });
}
