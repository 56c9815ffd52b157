import type { Company } from '@domain/company/records';
import { DomainError } from '@domain/errors';
import type { RequestHandler, Response } from 'express';
import { idSchema } from '../../http/schemas';
import { cookieNames, readCookie } from '../../pages/cookies';
import { loadRecords } from '../../records/recordQueries';
import type { Services } from '../../services';
import { findHomeowner, type Homeowner } from './sessions';

/** A malformed ID in an address is a missing page, not a form error. */
export function parsePathId(value: unknown): string {
  const result = idSchema.safeParse(value);
  if (!result.success) {
    throw new DomainError('not_found');
  }
  return result.data;
}

/** Loads the company of `/home/:companyId`, whose name and logo every page carries. */
export function createCompanyLoader({ database }: Services): RequestHandler {
  return async (request, response, next) => {
    const companyId = parsePathId(request.params.companyId);
    const [company] = await loadRecords({ database, companyId }, 'company', 'id', companyId);
    if (!company) {
      throw new DomainError('not_found');
    }
    const homeUrl = `${request.baseUrl}/`;
    const logoUrl = company.logoFileId && `${homeUrl}logo?version=${company.logoFileId}`;
    const dialableNumber = /\+?[\d(][\d\s().-]*/.exec(company.phone)?.[0].replace(/[^\d+]/g, '');
    Object.assign(response.locals, {
      company,
      homeUrl,
      site: { name: company.name, logoUrl },
      callUrl: dialableNumber && `tel:${dialableNumber}`,
    });
    next();
  };
}

export function createSessionGuard({ database }: Services): RequestHandler {
  return async (request, response, next) => {
    const scope = { database, companyId: getCompany(response).id };
    const homeowner = await findHomeowner(scope, readCookie(request, cookieNames.session));
    if (!homeowner) {
      response.redirect(303, `${request.baseUrl}/sign-in`);
      return;
    }
    response.locals.homeowner = homeowner;
    next();
  };
}

/** Available after `createCompanyLoader`. */
export function getCompany(response: Response): Company {
  return response.locals.company;
}

/** Available after `createSessionGuard`. */
export function getHomeowner(response: Response): Homeowner {
  return response.locals.homeowner;
}
