import type { PriceItem } from '../../domain/company/records';
import { formatNumber } from '../../domain/format';
import type { SystemDesign } from '../../domain/pumps/design';
import { sizeMaterials } from '../../domain/pumps/materials';
import { findPipeOption } from '../../domain/pumps/pipeOptions';
import { findPriceItem, findTankPriceItem, type PriceQuery } from '../../domain/pumps/priceMatch';
import type { ChosenModel } from '../../domain/pumps/records';
import { customerText } from '../../i18n/customerText';
import type { Routes } from '../../navigation/routes';
import { formatHp, formatPipeName } from './sizingText';

type DraftLine = NonNullable<Routes['QuoteEditor']['draftLines']>[number];

const { quoteLines } = customerText;

function buildLine(
  { desc, unit }: Omit<PriceQuery, 'identifiers'>,
  quantity: number,
  item: PriceItem | undefined,
): DraftLine {
  return {
    desc,
    qty: Math.ceil(quantity),
    unit,
    unitCents: item?.priceCents ?? 0,
    taxable: item?.taxable ?? true,
  };
}

/** The pump, pipe, wire and tank of a design. A line with no certain price is left at zero. */
export function buildQuoteLines(
  design: SystemDesign,
  chosenModel: ChosenModel,
  priceItems: readonly PriceItem[],
): DraftLine[] {
  const { wire, wireRunFt, tank } = sizeMaterials(design, chosenModel);
  const { brand, model } = chosenModel;
  const hp = formatHp(chosenModel.hp);
  const pipeOption = findPipeOption(design.pipeOptionId);
  const pipe = pipeOption
    ? formatPipeName(pipeOption, 'en')
    : quoteLines.customPipe(formatNumber(design.inputs.pipeIdIn));
  const gauge = wire ? quoteLines.gauge(wire.awg) : quoteLines.unknownGauge;
  const buildPricedLine = (query: PriceQuery, quantity: number): DraftLine =>
    buildLine(query, quantity, findPriceItem(priceItems, query));

  const lines = [
    buildPricedLine(
      {
        desc: quoteLines.pump(brand, model, hp),
        unit: 'each',
        identifiers: [model, quoteLines.genericPump(hp)],
      },
      1,
    ),
    buildPricedLine(
      { desc: quoteLines.pipe(pipe), unit: 'ft', identifiers: [pipe] },
      design.inputs.pipeLenFt,
    ),
    buildPricedLine({ desc: quoteLines.wire(gauge), unit: 'ft', identifiers: [gauge] }, wireRunFt),
  ];
  if (tank) {
    const item = findTankPriceItem(priceItems, tank.minVolumeGal);
    const desc = item?.name ?? quoteLines.tank(formatNumber(tank.minVolumeGal));
    lines.push(buildLine({ desc, unit: 'each' }, 1, item));
  }
  return lines;
}
