import { equipmentTypes, type Equipment } from './records';

/** In the order of `equipmentTypes`, and the latest install first within a type. */
export function listInstalledItems(items: readonly Equipment[]): Equipment[] {
  const getInstallTime = (item: Equipment): number =>
    item.installedAt ? Date.parse(item.installedAt) : 0;
  return items
    .filter(item => item.status === 'installed')
    .sort(
      (first, second) =>
        equipmentTypes.indexOf(first.type) - equipmentTypes.indexOf(second.type) ||
        getInstallTime(second) - getInstallTime(first),
    );
}

export interface PumpSummary {
  settingDepthFt: number | null;
  hp: number | null;
  volts: number | null;
}

/** A motor that is recorded separately takes precedence over the pump's own motor ratings. */
export function summarizePump(items: readonly Equipment[]): PumpSummary {
  const installedItems = listInstalledItems(items);
  const pump = installedItems.find(item => item.type === 'pump');
  const motor = installedItems.find(item => item.type === 'motor');
  return {
    settingDepthFt: pump?.settingDepthFt ?? null,
    hp: motor?.hp ?? pump?.hp ?? null,
    volts: motor?.volts ?? pump?.volts ?? null,
  };
}
