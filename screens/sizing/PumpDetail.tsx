import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, ButtonRow } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { OptionSheet } from '../../components/OptionSheet';
import { ScreenLayout } from '../../components/ScreenLayout';
import { TwoPane } from '../../components/TwoPane';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { joinDetails } from '../../domain/format';
import { maxChartedPumpCount } from '../../domain/pumps/curveChart';
import { calculateDesignTdh } from '../../domain/pumps/design';
import { evaluateModels } from '../../domain/pumps/evaluation';
import { toChosenModel } from '../../domain/pumps/materials';
import { useToggle } from '../../hooks/useToggle';
import type { ScreenProps } from '../../navigation/routes';
import { selectUsableModels } from '../../store/catalog/selectors';
import { useAppSelector } from '../../store/hooks';
import { ShareSizingButton } from '../documents/ShareSizingButton';
import { AddToQuoteButton } from './AddToQuoteButton';
import { CheckList } from './CheckList';
import { formatPumpSummary } from './checkText';
import { ComparedPumps } from './ComparedPumps';
import { CurveChart } from './CurveChart';
import { MaterialsSection } from './MaterialsSection';
import { PumpPerformance } from './PumpPerformance';
import { SaveSizingButton } from './SaveSizingButton';
import { formatCurveSource, formatHp, formatModelName } from './sizingText';
import { SwitchDeliverySection } from './SwitchDeliverySection';
import { TdhCard } from './TdhCard';

export function PumpDetail({ route }: ScreenProps<'PumpDetail'>): ReactElement {
  const { modelId, draft } = route.params;
  const { t } = useTranslation();
  const models = useAppSelector(selectUsableModels);
  const compareSheet = useToggle();
  // The first ID is the chosen pump, and the others are compared with it.
  const [chartedIds, setChartedIds] = useState([modelId]);
  const { matches, bestFit } = useMemo(() => evaluateModels(models, draft), [models, draft]);
  const [pump, ...comparedPumps] = chartedIds.flatMap(id =>
    matches.filter(match => match.model.id === id),
  );

  if (!pump) {
    return <UnavailableScreen title={t('sizing.pump.fallbackTitle')} reason="missing" />;
  }
  const { model } = pump;
  const chosenModel = toChosenModel(pump);
  const otherMatches = matches.filter(match => !chartedIds.includes(match.model.id));
  const listIdsWithout = (removedId: string): string[] => chartedIds.filter(id => id !== removedId);
  return (
    <ScreenLayout
      title={formatModelName(model)}
      subtitle={joinDetails(
        pump === bestFit && t('sizing.matches.bestFit'),
        formatHp(model.hp),
        t(model.isCompanyCurve ? 'sizing.curves.description' : 'sizing.pump.description', {
          diameter: model.diameterIn,
        }),
      )}
      actions={<ShareSizingButton sizing={{ ...draft, chosenModel }} />}
      footer={
        <ButtonRow>
          <AddToQuoteButton draft={draft} chosenModel={chosenModel} variant="secondary" />
          <SaveSizingButton draft={draft} chosenModel={chosenModel} />
        </ButtonRow>
      }
    >
      <TwoPane
        first={
          <>
            <Card>
              <CurveChart
                pump={model}
                comparedPumps={comparedPumps.map(compared => compared.model)}
                design={draft}
              />
            </Card>
            <PumpPerformance
              design={draft}
              chosenModel={chosenModel}
              tdhFt={calculateDesignTdh(draft).tdhFt}
            />
            {comparedPumps.length > 0 && (
              <ComparedPumps
                pumps={comparedPumps}
                onChoose={id => setChartedIds([id, ...listIdsWithout(id)])}
                onRemove={id => setChartedIds(listIdsWithout(id))}
              />
            )}
            {chartedIds.length < maxChartedPumpCount && otherMatches.length > 0 && (
              <ActionButton
                title={t('sizing.compare.add')}
                icon="git-compare-outline"
                variant="secondary"
                isCompact
                onPress={compareSheet.open}
              />
            )}
            <CheckList pump={pump} design={draft} />
          </>
        }
        second={
          <>
            <MaterialsSection design={draft} chosenModel={chosenModel} />
            <SwitchDeliverySection model={model} design={draft} />
            <TdhCard design={draft} />
            <AppText variant="secondary">{formatCurveSource(model)}</AppText>
          </>
        }
      />
      <OptionSheet
        title={t('sizing.compare.add')}
        options={otherMatches.map(match => ({
          value: match.model.id,
          label: formatModelName(match.model),
          detail: joinDetails(
            match === bestFit && t('sizing.matches.bestFit'),
            formatPumpSummary(match),
          ),
        }))}
        isOpen={compareSheet.isOpen}
        onSelect={id => setChartedIds([...listIdsWithout(id), id].slice(0, maxChartedPumpCount))}
        onClose={compareSheet.close}
      />
    </ScreenLayout>
  );
}
