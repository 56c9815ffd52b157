import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { TFunction } from 'i18next';
import type { Crew } from '../../domain/crews/records';
import { canMoveJob } from '../../domain/crews/rules';
import type { Customer, Site } from '../../domain/customers/records';
import { joinDetails } from '../../domain/format';
import type { Job } from '../../domain/jobs/records';
import { canTransitionJob } from '../../domain/jobs/status';
import { getRecord } from '../../store/records/queries';
import type { RootState } from '../../store/types';
import { spacing, textStyles } from '../../styles/tokens';
import { formatTimeOfDay } from '../../utils/format';
import { countLines, countTextLines, estimateTextWidth } from './lineCount';

/** What the cards of one column share. Layouts are cached by its identity. */
export interface CardContext {
  columnWidth: number;
  fontScale: number;
  canEdit: boolean;
  t: TFunction;
}

/** Calculated and not measured, so that a drag also finds the cards that are not rendered. */
export interface CardLayout {
  location: string;
  arrivalTime: string | null;
  hasHandle: boolean;
  hasStatusBadge: boolean;
  titleLineCount: number;
  locationLineCount: number;
  badgesHeight: number;
  /** Includes the gap above the card. */
  height: number;
}

export const cardSpacing = {
  margin: spacing.small,
  borderWidth: 1,
  paddingHorizontal: spacing.medium,
  paddingVertical: 10,
  gap: 6,
  handleWidth: 28,
};

const badgePadding = { width: 18, height: 6 };
const maxLineCount = 6;

function layOutCard(
  { columnWidth, fontScale, canEdit, t }: CardContext,
  job: Job,
  customer: Customer | undefined,
  site: Site | undefined,
  crew: Crew | undefined,
): CardLayout {
  const { margin, borderWidth, paddingHorizontal, paddingVertical, gap, handleWidth } = cardSpacing;
  const { rowTitle, secondary, badge } = textStyles;
  const width = columnWidth - 2 * (margin + borderWidth + paddingHorizontal);
  const location = joinDetails(crew?.name, customer?.name, site?.address);
  const arrivalTime = job.arrivalStart && formatTimeOfDay(job.arrivalStart);
  const hasHandle = canEdit && canMoveJob(job);
  // The card's position already says that a job is scheduled, and Emergency needs the width.
  const hasStatusBadge = !(job.isEmergency && canTransitionJob(job, 'start'));

  const countLimitedLines = (text: string, fontSize: number, maxWidth: number): number =>
    Math.min(countTextLines(text, fontSize * fontScale, maxWidth), maxLineCount);
  const titleWidth = hasHandle ? width - handleWidth : width;
  const titleLineCount = countLimitedLines(job.title, rowTitle.fontSize, titleWidth);
  const locationLineCount = countLimitedLines(location, secondary.fontSize, width);
  const textHeight =
    (titleLineCount * rowTitle.lineHeight + locationLineCount * secondary.lineHeight) * fontScale;

  const estimateBadgeWidth = (label: string): number =>
    estimateTextWidth(label, badge.fontSize * fontScale) + badgePadding.width;
  const badgeWidths = [
    ...(hasStatusBadge ? [estimateBadgeWidth(t(`jobs.statuses.${job.status}`))] : []),
    ...(job.isEmergency ? [estimateBadgeWidth(t('jobs.emergency'))] : []),
    ...(arrivalTime ? [estimateTextWidth(arrivalTime, secondary.fontSize * fontScale)] : []),
  ];
  const badgeLineHeight = badge.lineHeight * fontScale + badgePadding.height;
  const badgesHeight = countLines(badgeWidths, gap, width) * (badgeLineHeight + gap) - gap;

  const spacingHeight = margin + 2 * (borderWidth + paddingVertical) + gap;
  return {
    location,
    arrivalTime,
    hasHandle,
    hasStatusBadge,
    titleLineCount,
    locationLineCount,
    badgesHeight,
    height: Math.ceil(textHeight + badgesHeight + spacingHeight),
  };
}

/** A change to one customer then recalculates only that customer's cards. */
const getCachedLayout = weakMapMemoize(layOutCard);

/** The result keeps its identity until a customer, site or crew changes, and caches by job. */
export const selectCardLayoutGetter = createSelector(
  [
    (state: RootState) => state.replica.tables.customer,
    (state: RootState) => state.replica.tables.site,
    (state: RootState) => state.replica.tables.crew,
    (_state: RootState, context: CardContext) => context,
  ],
  (customer, site, crew, context) => {
    const tables = { customer, site, crew };
    return weakMapMemoize((job: Job): CardLayout => {
      // Only the column of undated jobs mixes crews.
      const crewId = job.date === null ? job.crewId : null;
      return getCachedLayout(
        context,
        job,
        getRecord(tables, 'customer', job.customerId),
        getRecord(tables, 'site', job.siteId),
        crewId === null ? undefined : getRecord(tables, 'crew', crewId),
      );
    });
  },
);
