import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenLayout } from '../../components/ScreenLayout';
import { TwoPane } from '../../components/TwoPane';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { calculateTdh, interpolateHead } from '../../domain/sizing';
import type { ScreenProps } from '../../navigation/routes';
import { selectUsableModel } from '../../store/catalog/selectors';
import { useAppSelector } from '../../store/hooks';
import { joinDetails } from '../../utils/format';
import { PumpCards } from './PumpCards';
import { SaveSizingButton } from './SaveSizingButton';
import { formatHp, formatModelName } from './sizingText';
import { TdhCard } from './TdhCard';

export function PumpDetail({ route }: ScreenProps<'PumpDetail'>): ReactElement {
  const { modelId, draft } = route.params;
  const { t } = useTranslation();
  const model = useAppSelector(state => selectUsableModel(state, modelId));
  const duty = { gpm: draft.inputs.flowGpm, headFt: calculateTdh(draft.inputs).tdhFt };
  const headFt = model ? interpolateHead(model.curve, duty.gpm) : null;

  if (!model || headFt === null) {
    return <UnavailableScreen title={t('sizing.pump.fallbackTitle')} reason="missing" />;
  }
  const chosenModel = {
    id: model.id,
    brand: model.brand,
    model: model.model,
    hp: model.hp,
    headFt,
  };
  return (
    <ScreenLayout
      title={formatModelName(model)}
      subtitle={joinDetails(
        formatHp(model.hp),
        t('sizing.pump.description', { diameter: model.diameterIn }),
      )}
      footer={<SaveSizingButton draft={draft} chosenModel={chosenModel} />}
    >
      <TwoPane
        first={<PumpCards model={model} headFt={headFt} duty={duty} />}
        second={<TdhCard inputs={draft.inputs} />}
      />
    </ScreenLayout>
  );
}
