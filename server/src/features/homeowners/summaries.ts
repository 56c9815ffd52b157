/** What a homeowner sees of each record. Fields are listed by name, so that no note can leak. */
import { toCalendarDate, type WallTime } from '@domain/calendar';
import type { Well } from '@domain/customers/records';
import type { Equipment, EquipmentType } from '@domain/equipment/records';
import { isUnderWarranty } from '@domain/equipment/warranty';
import { formatFullDate, formatNumber, joinDetails } from '@domain/format';
import { getNextCheckup, type Checkup } from '@domain/homeowners/checkups';
import { formatRequestExcerpt } from '@domain/homeowners/requestExcerpt';
import { getRequestProgress, type RequestProgress } from '@domain/homeowners/requestProgress';
import type { Job, ServiceRequest } from '@domain/jobs/records';
import { isJobFinished } from '@domain/jobs/status';
import type { CustomerRecords } from './customerRecords';

export interface Badge {
  label: string;
  tone: 'neutral' | 'success' | 'warning' | 'error';
}

/** The data of `views/home/rows.eta`. */
export interface Row {
  title: string;
  details: string[];
  badge?: Badge;
  url?: string;
}

export const progressBadges: Record<RequestProgress, Badge> = {
  sent: { label: 'Sent', tone: 'neutral' },
  accepted: { label: 'Accepted', tone: 'warning' },
  scheduled: { label: 'Scheduled', tone: 'success' },
  started: { label: 'In progress', tone: 'warning' },
  done: { label: 'Done', tone: 'success' },
  closed: { label: 'Closed', tone: 'neutral' },
};

const checkupBadges: Record<Checkup['status'], Badge | undefined> = {
  upcoming: undefined,
  due: { label: 'Checkup due', tone: 'warning' },
  overdue: { label: 'Checkup overdue', tone: 'error' },
  booked: { label: 'Checkup booked', tone: 'success' },
};

const equipmentNames: Record<EquipmentType, string> = {
  pump: 'Pump',
  motor: 'Motor',
  tank: 'Pressure tank',
  control: 'Control',
  wire: 'Wire',
  pipe: 'Pipe',
};

const timeFormat = new Intl.DateTimeFormat('en-US', { timeStyle: 'short', timeZone: 'UTC' });

function formatWallTime(time: WallTime): string {
  return timeFormat.format(new Date(`2000-01-01T${time}:00Z`));
}

function formatDayOfInstant(instant: string, { timeZone }: CustomerRecords): string {
  return formatFullDate(toCalendarDate(instant, timeZone));
}

function getAddress(siteId: string, { sites }: CustomerRecords): string {
  return sites.find(site => site.id === siteId)?.address ?? '';
}

function getWellName(wellId: string | null, { wells }: CustomerRecords): string | undefined {
  return wells.find(well => well.id === wellId)?.name;
}

export function summarizeWell(well: Well, records: CustomerRecords): Row & { address: string } {
  const address = getAddress(well.siteId, records);
  const checkup = summarizeCheckup(well, records);
  return {
    title: well.name,
    address,
    details: checkup && !checkup.badge ? [address, `Next checkup ${checkup.title}`] : [address],
    badge: checkup?.badge,
    url: `wells/${well.id}`,
  };
}

export function summarizeCheckup(well: Well, records: CustomerRecords): Row | undefined {
  const care = records.careRecords.find(({ id }) => id === well.id);
  if (!care) {
    return undefined;
  }
  const job = records.jobs.find(({ id }) => id === care.jobId);
  const { dueDate, status } = getNextCheckup(care, job, records);
  const { intervalMonths } = care;
  return {
    title: formatFullDate((status === 'booked' && job?.date) || dueDate),
    details: [intervalMonths === 1 ? 'Every month' : `Every ${intervalMonths} months`],
    badge: checkupBadges[status],
  };
}

export function summarizeEquipment(item: Equipment, { today }: CustomerRecords): Row {
  const isCovered = isUnderWarranty(item, today);
  const warrantyText =
    item.warrantyEndsAt &&
    `Warranty ${isCovered ? 'until' : 'ended'} ${formatFullDate(item.warrantyEndsAt)}`;
  return {
    title: joinDetails(
      equipmentNames[item.type],
      item.hp !== null && `${formatNumber(item.hp)} hp`,
      item.gallons !== null && `${formatNumber(item.gallons)} gal`,
      item.lengthFt !== null && `${formatNumber(item.lengthFt)} ft`,
    ),
    details: [
      joinDetails(`${item.make} ${item.model}`.trim(), item.serial && `SN ${item.serial}`),
      item.installedAt ? `Installed ${formatFullDate(item.installedAt)}` : '',
      warrantyText ?? '',
    ],
    badge: isCovered ? { label: 'In warranty', tone: 'success' } : undefined,
  };
}

export function summarizeRequest(
  request: ServiceRequest,
  records: CustomerRecords,
): Row & { progress: RequestProgress } {
  const progress = getRequestProgress(
    request,
    records.jobs.find(job => job.id === request.jobId),
  );
  const sentOn = formatDayOfInstant(request.createdAt, records);
  return {
    title: formatRequestExcerpt(request.message),
    details: [joinDetails(getWellName(request.wellId, records), sentOn)],
    progress,
    badge: progressBadges[progress],
    url: `requests/${request.id}`,
  };
}

/** The finished ones of `jobs`, latest first. */
export function summarizeVisits(jobs: Job[], records: CustomerRecords): Row[] {
  return jobs
    .filter(isJobFinished)
    .map(job => ({ job, completedAt: job.completedAt ?? job.createdAt }))
    .sort((first, second) => second.completedAt.localeCompare(first.completedAt))
    .map(({ job, completedAt }) => ({
      title: job.title,
      details: [
        joinDetails(
          formatDayOfInstant(completedAt, records),
          getWellName(job.wellId, records) ?? getAddress(job.siteId, records),
        ),
      ],
    }));
}

/** The one of `jobs` that is in progress, or else the first that is scheduled from today on. */
export function summarizeNextVisit(
  jobs: Job[],
  records: CustomerRecords,
): (Row & { heading: string }) | undefined {
  const getStart = (job: Job): string => `${job.date}T${job.arrivalStart ?? '24:00'}`;
  const job =
    jobs.find(({ status }) => status === 'in_progress') ??
    jobs
      .filter(({ status, date }) => status === 'scheduled' && date && date >= records.today)
      .sort((first, second) => getStart(first).localeCompare(getStart(second)))[0];
  if (!job) {
    return undefined;
  }
  const subject = joinDetails(job.title, getWellName(job.wellId, records));
  if (job.status === 'in_progress' || job.date === null) {
    return { heading: 'Current visit', title: 'In progress', details: [subject] };
  }
  const arrivalTimes = [job.arrivalStart, job.arrivalEnd].filter(time => time !== null);
  const arrivalText = arrivalTimes.map(formatWallTime).join(' to ');
  return {
    heading: 'Next visit',
    title: job.date === records.today ? 'Today' : formatFullDate(job.date),
    details: [arrivalText && `Arriving ${arrivalText}`, subject],
  };
}
