import { formatNumber, formatTenths, joinDetails } from '../../domain/format';
import { getFlowRange } from '../../domain/pumps/companyCurves';
import type { OperatingPoint } from '../../domain/pumps/operatingPoint';
import type { PipeOption } from '../../domain/pumps/pipeOptions';
import type { CompanyCurve, DesignModel } from '../../domain/pumps/records';
import type { SizingInputs } from '../../domain/sizing';
import { i18n } from '../../i18n';

const fractionGlyphs: Record<number, string> = { 0.25: '¼', 0.5: '½', 0.75: '¾' };

export function formatPipeName(option: PipeOption | undefined, lng = i18n.language): string {
  if (!option) {
    return i18n.t('sizing.pipe.custom', { lng });
  }
  const size = `${Math.floor(option.nominalIn) || ''}${fractionGlyphs[option.nominalIn % 1] ?? ''}`;
  return i18n.t(`sizing.pipe.${option.material}`, { size, schedule: option.schedule, lng });
}

export function formatPipeDetail({ pipeIdIn, c }: Pick<SizingInputs, 'pipeIdIn' | 'c'>): string {
  return i18n.t('sizing.pipe.detail', { diameter: formatNumber(pipeIdIn), c: formatNumber(c) });
}

export function formatModelName({ brand, model }: { brand: string; model: string }): string {
  return joinDetails(brand, model);
}

export function formatHp(hp: number): string {
  return i18n.t('common.hp', { value: formatNumber(hp) });
}

export function formatDelivery(point: OperatingPoint): string {
  return point.state === 'onCurve'
    ? i18n.t('common.gpm', { value: formatTenths(point.gpm) })
    : i18n.t(`sizing.delivery.${point.state}`);
}

export function formatCurveSource({ source, isCompanyCurve }: DesignModel): string {
  return isCompanyCurve
    ? joinDetails(i18n.t('sizing.curves.enteredByCompany'), source)
    : i18n.t('sizing.pump.source', { source });
}

export function formatCurveSummary(companyCurve: CompanyCurve): string {
  const { minGpm, maxGpm } = getFlowRange(companyCurve);
  return joinDetails(
    formatHp(companyCurve.hp),
    i18n.t('sizing.curves.summary', {
      diameter: formatNumber(companyCurve.diameterIn),
      minFlow: formatNumber(minGpm),
      maxFlow: formatNumber(maxGpm),
    }),
  );
}
