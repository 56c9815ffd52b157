import type { CalendarDate } from '../calendar';
import type { Well } from '../customers/records';
import { maxDepthFt } from '../customers/wellRules';
import { DomainError } from '../errors';
import { findRecords, type RuleSteps } from '../rule';
import { assertValid, checkNumber, checkText, maxLengths, type Violation } from '../validation';
import type { Equipment } from './records';
import { isSerialRequired } from './serial';

function checkSettingDepth(settingDepthFt: number | null, { depthFt }: Well): Violation | null {
  if (settingDepthFt !== null && depthFt !== null && settingDepthFt > depthFt) {
    return { code: 'below_well_bottom', limit: depthFt };
  }
  return checkNumber(settingDepthFt, { above: 0, max: maxDepthFt });
}

function checkNotBeforeInstall(date: CalendarDate | null, item: Equipment): Violation | null {
  return date !== null && item.installedAt !== null && date < item.installedAt
    ? { code: 'before_install_date' }
    : null;
}

export function checkPullDate(item: Equipment): Violation | null {
  if (item.status === 'installed') {
    return item.pulledAt === null ? null : { code: 'invalid' };
  }
  return item.pulledAt === null ? { code: 'required' } : checkNotBeforeInstall(item.pulledAt, item);
}

export function validateEquipment(item: Equipment, well: Well): void {
  assertValid({
    make: checkText(item.make, { maxLength: maxLengths.name }),
    model: checkText(item.model, { maxLength: maxLengths.name }),
    serial: checkText(item.serial, {
      required: isSerialRequired(item),
      maxLength: maxLengths.name,
    }),
    flowGpm: checkNumber(item.flowGpm, { above: 0, max: 10_000 }),
    hp: checkNumber(item.hp, { above: 0, max: 1000 }),
    volts: checkNumber(item.volts, { above: 0, max: 5000, decimalPlaces: 0 }),
    settingDepthFt: checkSettingDepth(item.settingDepthFt, well),
    gallons: checkNumber(item.gallons, { above: 0, max: 100_000 }),
    pipeSizeIn: checkNumber(item.pipeSizeIn, { above: 0, max: 48 }),
    lengthFt: checkNumber(item.lengthFt, { above: 0, max: 50_000 }),
    warrantyEndsAt: checkNotBeforeInstall(item.warrantyEndsAt, item),
    pulledAt: checkPullDate(item),
    failureReason: item.status === 'installed' && item.failureReason ? { code: 'invalid' } : null,
  });
}

/** Throws `duplicate_serial` when another item installed in the same well has the serial. */
export function* requireUniqueSerial({ id, wellId, serialKey }: Equipment): RuleSteps<void> {
  if (serialKey === '') {
    return;
  }
  const items = yield* findRecords('equipment', 'wellId', wellId);
  if (
    items.some(
      item => item.id !== id && item.status === 'installed' && item.serialKey === serialKey,
    )
  ) {
    throw new DomainError('duplicate_serial', [{ field: 'serial', code: 'duplicate_serial' }]);
  }
}
