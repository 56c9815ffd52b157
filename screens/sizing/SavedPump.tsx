import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { evaluateModel } from '../../domain/pumps/evaluation';
import type { ChosenModel, SizingRun } from '../../domain/pumps/records';
import { useToggle } from '../../hooks/useToggle';
import { selectUsableBrands, selectUsableModel } from '../../store/catalog/selectors';
import { useAppSelector } from '../../store/hooks';
import { usePermission } from '../../store/session/hooks';
import { UnlockSheet } from '../brands/UnlockSheet';
import { CheckList } from './CheckList';
import { CurveChart } from './CurveChart';
import { PumpPerformance } from './PumpPerformance';
import { formatCurveSource } from './sizingText';
import { SwitchDeliverySection } from './SwitchDeliverySection';

interface MissingCurveNoticeProps {
  brand: string;
  /** The phone has the curve, but it no longer matches the sizing. */
  isCurveChanged: boolean;
  onUnlock(): void;
}

function MissingCurveNotice({
  brand,
  isCurveChanged,
  onUnlock,
}: MissingCurveNoticeProps): ReactElement {
  const { t } = useTranslation();
  const canSize = usePermission('sizing.edit');
  const catalogBrands = useAppSelector(state => state.catalog.brands);
  const usableBrands = useAppSelector(selectUsableBrands, shallowEqual);
  const isLocked =
    catalogBrands.some(({ name }) => name === brand) && !usableBrands.includes(brand);

  if (isCurveChanged) {
    return <Notice tone="neutral" text={t('sizing.saved.curveChanged')} />;
  }
  if (!isLocked) {
    return <Notice tone="neutral" text={t('sizing.saved.curveMissing')} />;
  }
  return (
    <Notice
      tone="primary"
      icon="lock-closed-outline"
      text={t('sizing.saved.curveLocked', { brand })}
      trailingText={canSize ? t('brands.statuses.locked') : undefined}
      onPress={canSize ? onUnlock : undefined}
    />
  );
}

/** A saved sizing's pump. Without its curve, only the saved figures remain. */
export function SavedPump({
  run,
  chosenModel,
}: {
  run: SizingRun;
  chosenModel: ChosenModel;
}): ReactElement {
  const { id, brand } = chosenModel;
  const model = useAppSelector(state => selectUsableModel(state, id));
  const unlockSheet = useToggle();
  const pump = model && evaluateModel(model, run);
  return (
    <>
      {pump ? (
        <Card>
          <CurveChart pump={pump.model} design={run} />
          <AppText variant="secondary">{formatCurveSource(pump.model)}</AppText>
        </Card>
      ) : (
        <MissingCurveNotice
          brand={brand}
          isCurveChanged={model !== undefined}
          onUnlock={unlockSheet.open}
        />
      )}
      <PumpPerformance design={run} chosenModel={chosenModel} tdhFt={run.tdhFt} />
      {pump && (
        <>
          <CheckList pump={pump} design={run} />
          <SwitchDeliverySection model={pump.model} design={run} />
        </>
      )}
      <UnlockSheet brand={brand} isOpen={unlockSheet.isOpen} onClose={unlockSheet.close} />
    </>
  );
}
