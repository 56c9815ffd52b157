import { en } from './en';

/**
 * Text that the app writes into records and file names that customers read. It is English in every
 * language of the app, like the PDFs, mail and hosted pages that show it.
 */
export const customerText = {
  defaultWellName: 'House well',
  openingBalance: 'opening balance',
  jobTitles: {
    noWater: 'No water',
    serviceCall: 'Service call',
    checkup: 'Well checkup',
    equipment: (type: keyof typeof en.equipment.types) => `${en.equipment.types[type]} service`,
  },
  quoteLines: {
    pump: (brand: string, model: string, hp: string) =>
      `Submersible pump, ${brand} ${model}, ${hp}`,
    genericPump: (hp: string) => `${hp} pump`,
    pipe: (pipeName: string) => `Drop pipe, ${pipeName}`,
    customPipe: (diameter: string) => `${diameter} in inside diameter`,
    wire: (gauge: string) => `Submersible pump wire, copper, ${gauge}`,
    gauge: (awg: string | number) => `${awg} AWG`,
    unknownGauge: 'gauge to confirm',
    tank: (volume: string) => `Pressure tank, ${volume} gal or larger`,
  },
  fileNames: {
    quote: (label: string) => `Quote ${label}`,
    invoice: (label: string) => `Invoice ${label}`,
    receipt: (label: string, date: string) => `Receipt ${label} ${date}`,
    sizingReport: (model: string) => `Pump sizing ${model}`,
    flowTestReport: (date: string) => `Flow test ${date}.pdf`,
  },
};
