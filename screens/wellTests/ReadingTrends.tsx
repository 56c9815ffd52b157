import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { FilterChips } from '../../components/FilterChips';
import { layOutTrendChart, listTrendPoints, type TrendPoint } from '../../domain/wellTests/charts';
import type { ReadingQuantity, WellReading } from '../../domain/wellTests/records';
import { useDateFormat } from '../../hooks/useDateFormat';
import { LineChart } from './LineChart';
import { formatQuantity, getQuantityUnit } from './wellTestText';

const chartNames = ['levels', 'flowGpm', 'amps', 'volts', 'insulationMegohms'] as const;
type ChartName = (typeof chartNames)[number];

interface Series {
  quantity: ReadingQuantity;
  points: TrendPoint[];
}

function listSeries(readings: WellReading[], chartName: ChartName): Series[] {
  const quantities: ReadingQuantity[] =
    chartName === 'levels' ? ['staticLevelFt', 'pumpingLevelFt'] : [chartName];
  return quantities
    .map(quantity => ({ quantity, points: listTrendPoints(readings, quantity) }))
    .filter(({ points }) => points.length > 0);
}

/** Offers a chart for each quantity that `readings` measured. */
export function ReadingTrends({ readings }: { readings: WellReading[] }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDay } = useDateFormat();
  const [chosenName, setChosenName] = useState<ChartName>('levels');
  const availableNames = chartNames.filter(name => listSeries(readings, name).length > 0);
  const chartName = availableNames.includes(chosenName) ? chosenName : availableNames[0];
  if (!chartName) {
    return null;
  }
  const series = listSeries(readings, chartName);
  const isDepth = chartName === 'levels';
  const getLabel = (name: ChartName | ReadingQuantity): string =>
    t(name === 'levels' ? 'wellTests.trends.levels' : `wellTests.quantities.${name}`);

  function describeSeries({ quantity, points }: Series): string {
    const [first, last] = [points[0], points.at(-1)] as [TrendPoint, TrendPoint];
    return t(first === last ? 'wellTests.trends.single' : 'wellTests.trends.change', {
      label: getLabel(quantity),
      first: formatQuantity(quantity, first.value),
      firstDate: formatDay(first.date),
      last: formatQuantity(quantity, last.value),
      lastDate: formatDay(last.date),
    });
  }

  return (
    <>
      {availableNames.length > 1 && (
        <FilterChips
          options={availableNames.map(value => ({ value, label: getLabel(value) }))}
          value={chartName}
          onChange={setChosenName}
        />
      )}
      <Card>
        <LineChart
          layOut={size =>
            layOutTrendChart(
              series.map(({ points }) => points),
              { ...size, isDepth },
            )
          }
          formatX={formatDay}
          axisTitle={
            isDepth
              ? t('wellTests.trends.depthAxis')
              : t('wellTests.trends.axis', {
                  label: getLabel(chartName),
                  unit: getQuantityUnit(chartName),
                })
          }
          lineLabels={series.map(({ quantity }) => getLabel(quantity))}
          description={series.map(describeSeries).join('\n')}
        />
      </Card>
    </>
  );
}
