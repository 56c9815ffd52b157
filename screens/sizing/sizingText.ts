import type { PipeOption } from '../../domain/pumps/pipeOptions';
import type { SizingInputs } from '../../domain/sizing';
import { i18n } from '../../i18n';
import { formatNumber, joinDetails } from '../../utils/format';

const fractionGlyphs: Record<number, string> = { 0.25: '¼', 0.5: '½', 0.75: '¾' };

export function formatPipeName(option: PipeOption | undefined): string {
  if (!option) {
    return i18n.t('sizing.pipe.custom');
  }
  const size = `${Math.floor(option.nominalIn) || ''}${fractionGlyphs[option.nominalIn % 1] ?? ''}`;
  return i18n.t(`sizing.pipe.${option.material}`, { size, schedule: option.schedule });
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
