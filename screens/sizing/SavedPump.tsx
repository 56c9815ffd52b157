import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { evaluateModel } from '../../domain/pumps/evaluation';
import type { ChosenModel, SizingRun } from '../../domain/pumps/records';
import { selectUsableBrands, selectUsableModel } from '../../store/catalog/selectors';
import { useAppSelector } from '../../store/hooks';
import { CheckList } from './CheckList';
import { CurveChart } from './CurveChart';
import { PumpPerformance } from './PumpPerformance';
import { formatCurveSource } from './sizingText';
import { SwitchDeliverySection } from './SwitchDeliverySection';

/** A saved sizing's pump. Without its curve, only the saved figures remain. */
export function SavedPump({
  run,
  chosenModel,
}: {
  run: SizingRun;
  chosenModel: ChosenModel;
}): ReactElement {
  const { t } = useTranslation();
  const model = useAppSelector(state => selectUsableModel(state, chosenModel.id));
  const catalogBrands = useAppSelector(state => state.catalog.brands);
  const usableBrands = useAppSelector(selectUsableBrands, shallowEqual);
  const pump = model && evaluateModel(model, run);
  const performance = <PumpPerformance design={run} chosenModel={chosenModel} tdhFt={run.tdhFt} />;

  if (!pump) {
    const { brand } = chosenModel;
    const isLocked =
      !model && catalogBrands.some(({ name }) => name === brand) && !usableBrands.includes(brand);
    return (
      <>
        {isLocked ? (
          <Notice
            tone="neutral"
            icon="lock-closed-outline"
            text={t('sizing.saved.curveLocked', { brand })}
          />
        ) : (
          <Notice
            tone="neutral"
            text={t(model ? 'sizing.saved.curveChanged' : 'sizing.saved.curveMissing')}
          />
        )}
        {performance}
      </>
    );
  }
  return (
    <>
      <Card>
        <CurveChart pump={pump.model} design={run} />
        <AppText variant="secondary">{formatCurveSource(pump.model)}</AppText>
      </Card>
      {performance}
      <CheckList pump={pump} design={run} />
      <SwitchDeliverySection model={pump.model} design={run} />
    </>
  );
}
