import { toCalendarDate } from '@domain/calendar';
import type { Company } from '@domain/company/records';
import { DomainError } from '@domain/errors';
import { hasPermission, type Actor } from '@domain/permissions';
import { requireRecord } from '@domain/rule';
import type { Request, Response } from 'express';
import { sendPage } from '../../pages/sendPage';
import { runRuleSteps } from '../../records/companyWrite';
import type { Services } from '../../services';
import { writeCompanyArchive } from './companyArchive';

type PageHandler = (
  request: Request,
  response: Response,
  session: { actor: Actor },
) => Promise<void>;

/** The Export tab of the web account, and its download. */
export function createExportPages(
  services: Services,
): Record<'showExport' | 'downloadExport', PageHandler> {
  function loadCompany({ companyId, role }: Actor): Promise<Company> {
    if (!hasPermission(role, 'company.export')) {
      throw new DomainError('forbidden');
    }
    return runRuleSteps(
      { database: services.database, companyId },
      requireRecord('company', companyId),
    );
  }

  return {
    async showExport(_request, response, { actor }) {
      sendPage(response, 'web/export', { company: await loadCompany(actor) });
    },
    async downloadExport(request, response, { actor }) {
      const today = toCalendarDate(new Date().toISOString(), (await loadCompany(actor)).timeZone);
      response.set('Cache-Control', 'no-store').attachment(`wellhead-export-${today}.zip`);
      await writeCompanyArchive(services, actor, response).catch(error =>
        request.log.warn({ reason: String(error) }, 'Company export did not finish'),
      );
    },
  };
}
