import type { ImportField } from '@domain/imports/fields';
import { readIdentifier, type RowCells } from './cells';
import { readDate, type DateOrder } from './dates';
import type { EquipmentDraft, WellDraft } from './drafts';
import { readQuantity, readYear } from './numbers';

function hasValue(values: object): boolean {
  return Object.values(values).some(value => value !== null && value !== '');
}

/** Joins the cells of a notes field. A cell keeps its title unless that says only "notes". */
export function readNotes(cells: RowCells, field: ImportField, siteNumber?: number): string[] {
  return cells
    .list(field, siteNumber)
    .map(({ title, text }) =>
      /^$|note|comment|memo|remark/i.test(title) ? text : `${title}: ${text}`,
    );
}

function readEquipment(cells: RowCells, dateOrder: DateOrder): EquipmentDraft[] {
  const detailsByType = {
    pump: {
      flowGpm: readQuantity(cells.find('pumpFlowGpm'), 'gpm'),
      hp: readQuantity(cells.find('hp'), 'hp'),
      volts: readQuantity(cells.find('volts'), 'volts'),
      settingDepthFt: readQuantity(cells.find('settingDepthFt'), 'feet'),
      installedAt: readDate(cells.find('installedAt'), dateOrder),
    },
    motor: {},
    tank: { gallons: readQuantity(cells.find('tankGallons'), 'gallons') },
    control: {},
  };
  return (['pump', 'motor', 'tank', 'control'] as const).flatMap(type => {
    const values = {
      make: cells.getText(`${type}Make`),
      model: cells.getText(`${type}Model`),
      serial: readIdentifier(cells.find(`${type}Serial`)),
      installedAt: null,
      ...detailsByType[type],
    };
    return hasValue(values) ? [{ type, ...values }] : [];
  });
}

/** Returns `null` for a row that says nothing about a well or its equipment. */
export function readWell(cells: RowCells, dateOrder: DateOrder): WellDraft | null {
  const fields = {
    name: cells.getText('wellName'),
    depthFt: readQuantity(cells.find('depthFt'), 'feet'),
    staticLevelFt: readQuantity(cells.find('staticLevelFt'), 'feet'),
    pumpingLevelFt: readQuantity(cells.find('pumpingLevelFt'), 'feet'),
    casingIn: readQuantity(cells.find('casingIn'), 'inches'),
    yieldGpm: readQuantity(cells.find('yieldGpm'), 'gpm'),
    drilledYear: readYear(cells.find('drilledYear')),
    notes: readNotes(cells, 'wellNotes').join('\n'),
  };
  const equipment = readEquipment(cells, dateOrder);
  return hasValue(fields) || equipment.length > 0 ? { fields, archived: false, equipment } : null;
}
