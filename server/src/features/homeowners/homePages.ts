import type { Company } from '@domain/company/records';
import { layOutWellDrawing } from '@domain/customers/wellDrawing';
import { listInstalledItems, summarizePump } from '@domain/equipment/wellContents';
import { DomainError } from '@domain/errors';
import { formatNumber } from '@domain/format';
import { requestSteps } from '@domain/homeowners/requestProgress';
import { requireRecord } from '@domain/rule';
import { runRuleSteps } from '../../records/companyWrite';
import { loadRecords, selectRecords } from '../../records/recordQueries';
import type { Services } from '../../services';
import { loadCustomerRecords } from './customerRecords';
import { loadOpenDocuments } from './openDocuments';
import type { Homeowner } from './sessions';
import {
  progressBadges,
  summarizeCheckup,
  summarizeEquipment,
  summarizeNextVisit,
  summarizeRequest,
  summarizeVisits,
  summarizeWell,
} from './summaries';

const drawingSize = { height: 216, labelHeight: 24 };

function requireOwnRecord<Item extends { id: string }>(ownRecords: Item[], id: string): Item {
  const record = ownRecords.find(candidate => candidate.id === id);
  if (!record) {
    throw new DomainError('not_found');
  }
  return record;
}

export async function loadOverviewPage(
  services: Services,
  homeowner: Homeowner,
  company: Company,
): Promise<object> {
  const records = await loadCustomerRecords(homeowner, company);
  const customer = await runRuleSteps(homeowner, requireRecord('customer', homeowner.customerId));
  return {
    customerName: customer.name,
    nextVisit: summarizeNextVisit(records.jobs, records),
    requests: records.requests
      .map(request => summarizeRequest(request, records))
      .filter(({ progress }) => progress !== 'done' && progress !== 'closed'),
    wells: records.wells.map(well => summarizeWell(well, records)),
    documents: await loadOpenDocuments(services, homeowner, records.today),
  };
}

export async function loadHistoryPage(homeowner: Homeowner, company: Company): Promise<object> {
  const records = await loadCustomerRecords(homeowner, company);
  return {
    visits: summarizeVisits(records.jobs, records),
    requests: records.requests.map(request => summarizeRequest(request, records)),
  };
}

export async function loadWellPage(
  homeowner: Homeowner,
  company: Company,
  wellId: string,
): Promise<object> {
  const records = await loadCustomerRecords(homeowner, company);
  const well = requireOwnRecord(records.wells, wellId);
  const items = await loadRecords(homeowner, 'equipment', 'wellId', wellId);
  const jobs = records.jobs.filter(job => job.wellId === wellId);
  const levels = { ...well, pumpSetFt: summarizePump(items).settingDepthFt };
  return {
    wellId,
    well: summarizeWell(well, records),
    drawing: { ...drawingSize, ...layOutWellDrawing(levels, drawingSize), formatNumber },
    metrics: [
      { label: 'Casing', value: well.casingIn && formatNumber(well.casingIn), unit: 'in' },
      { label: 'Yield', value: well.yieldGpm && formatNumber(well.yieldGpm), unit: 'gpm' },
      { label: 'Drilled', value: well.drilledYear, unit: '' },
    ].filter(({ value }) => value !== null),
    nextVisit: summarizeNextVisit(jobs, records),
    checkup: summarizeCheckup(well, records),
    equipment: listInstalledItems(items).map(item => summarizeEquipment(item, records)),
    visits: summarizeVisits(jobs, records),
  };
}

export async function loadRequestPage(
  homeowner: Homeowner,
  company: Company,
  requestId: string,
): Promise<object> {
  const records = await loadCustomerRecords(homeowner, company);
  const request = requireOwnRecord(records.requests, requestId);
  const photos = await selectRecords(homeowner, 'requestPhoto')
    .where('requestId', '=', requestId)
    .orderBy('order')
    .execute();
  const jobs = records.jobs.filter(job => job.id === request.jobId);
  return {
    request: summarizeRequest(request, records),
    message: request.message,
    isNoWater: request.isNoWater,
    steps: requestSteps.map(step => ({ step, label: progressBadges[step].label })),
    nextVisit: summarizeNextVisit(jobs, records),
    photoIds: photos.map(photo => photo.id),
  };
}
