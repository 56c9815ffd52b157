import { formatNumber, formatTenths, joinDetails } from '../../domain/format';
import { findBestFlowGpm } from '../../domain/pumps/bestFlow';
import { getPressureSwitch, type SystemDesign } from '../../domain/pumps/design';
import {
  listFailedChecks,
  maxVelocityFps,
  type CheckName,
  type PumpEvaluation,
} from '../../domain/pumps/evaluation';
import { i18n } from '../../i18n';
import { formatDelivery, formatHp } from './sizingText';

function translateCheck(
  name: CheckName,
  { checks, flowFit }: PumpEvaluation,
  part: 'title' | 'detail',
  figures: Record<string, unknown>,
): string {
  switch (name) {
    case 'bestFlow':
      return i18n.t(`sizing.checks.bestFlow.${flowFit}.${part}`, figures);
    case 'velocity':
      return i18n.t(`sizing.checks.velocity.${checks.velocity}.${part}`, figures);
    default:
      return i18n.t(`sizing.checks.${name}.${checks[name]}.${part}`, figures);
  }
}

export function formatCheckTitle(name: CheckName, pump: PumpEvaluation): string {
  const bestFlow = formatNumber(findBestFlowGpm(pump.model), 0);
  return translateCheck(name, pump, 'title', { bestFlow });
}

/** The figures behind a check, or what to enter so that it can run. */
export function formatCheckDetail(
  name: CheckName,
  pump: PumpEvaluation,
  { inputs, options }: SystemDesign,
): string {
  const { model } = pump;
  return translateCheck(name, pump, 'detail', {
    diameter: formatNumber(model.diameterIn),
    casing: options.casingIn,
    level: inputs.pumpLevelFt,
    pumpSet: options.pumpSetFt,
    cutOut: getPressureSwitch(inputs.psi, options)?.cutOutPsi,
    yield: options.yieldGpm,
    flow: formatTenths(pump.checkedGpm),
    dutyFlow: formatNumber(inputs.flowGpm),
    bestFlow: formatNumber(findBestFlowGpm(model), 0),
    maxFlow: formatNumber(model.maxGpm),
    velocity: formatTenths(pump.velocityFps),
    maxVelocity: maxVelocityFps,
  });
}

/** One line that sets a pump beside others: its hp, its delivery and its failed checks. */
export function formatPumpSummary(pump: PumpEvaluation): string {
  return joinDetails(
    formatHp(pump.model.hp),
    formatDelivery(pump.operatingPoint),
    pump.model.isCompanyCurve && i18n.t('sizing.curves.badge'),
    ...listFailedChecks(pump).map(name => formatCheckTitle(name, pump)),
  );
}
