import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Form } from '../../components/forms/Form';
import { Notice } from '../../components/Notice';
import { ScreenLayout } from '../../components/ScreenLayout';
import { TwoPane } from '../../components/TwoPane';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import type { Well } from '../../domain/customers/records';
import { findPipeOption } from '../../domain/pumps/pipeOptions';
import type { SizingRun } from '../../domain/pumps/records';
import { useToggle } from '../../hooks/useToggle';
import type { ScreenProps } from '../../navigation/routes';
import { selectHasPlanBrand } from '../../store/catalog/selectors';
import { useAppSelector } from '../../store/hooks';
import { useRecord } from '../../store/records/hooks';
import { usePermission } from '../../store/session/hooks';
import { formatNumberInput, joinDetails } from '../../utils/format';
import { useWellWithParents } from '../customers/useCustomerRecords';
import { MatchList } from './MatchList';
import { PlanBrandSheet } from './PlanBrandSheet';
import { SizingFields } from './SizingFields';
import { parseSizingValues, type SizingValues } from './sizingValues';
import { TdhCard } from './TdhCard';

function buildBlankValues(well: Well | undefined, pipeOptionId: string): SizingValues {
  const pipe = findPipeOption(pipeOptionId);
  return {
    flowGpm: '',
    // Never the static level: the water is lower while pumping, and the pump would be too small.
    pumpLevelFt: formatNumberInput(well?.pumpingLevelFt ?? null),
    elevFt: '0',
    psi: '50',
    pipeLenFt: '',
    pipeOptionId,
    pipeIdIn: formatNumberInput(pipe?.insideDiameterIn ?? null),
    c: formatNumberInput(pipe?.c ?? null),
  };
}

function buildValuesFromRun({ inputs, pipeOptionId }: SizingRun): SizingValues {
  const texts = Object.entries(inputs).map(([name, value]) => [name, formatNumberInput(value)]);
  return { ...Object.fromEntries(texts), pipeOptionId };
}

export function Sizing({ route }: ScreenProps<'Sizing'>): ReactElement {
  const { wellId = null, sourceRunId } = route.params;
  const { t } = useTranslation();
  const canSize = usePermission('sizing.edit');
  const { well, customer } = useWellWithParents(wellId);
  const sourceRun = useRecord('sizingRun', sourceRunId);
  const preferredPipeId = useAppSelector(state => state.preferences.pipeOptionId);
  const hasPlanBrand = useAppSelector(selectHasPlanBrand);
  const brandSheet = useToggle();
  const form = useForm({
    defaultValues: sourceRun
      ? buildValuesFromRun(sourceRun)
      : buildBlankValues(well, preferredPipeId),
  });
  const values = useWatch({ control: form.control }) as SizingValues;
  const { inputs, errorTexts } = parseSizingValues(values);

  if (!canSize) {
    return <UnavailableScreen title={t('sizing.title')} reason="forbidden" />;
  }
  return (
    <ScreenLayout
      title={t('sizing.title')}
      subtitle={well ? joinDetails(well.name, customer?.name) : t('sizing.noWell')}
    >
      {!hasPlanBrand && (
        <Notice
          tone="primary"
          icon="gift-outline"
          text={t('sizing.brands.included')}
          trailingText={t('common.choose')}
          onPress={brandSheet.open}
        />
      )}
      <TwoPane
        first={
          <Form form={form}>
            <SizingFields errorTexts={errorTexts} />
            <TdhCard inputs={inputs} />
          </Form>
        }
        second={
          inputs && <MatchList draft={{ wellId, inputs, pipeOptionId: values.pipeOptionId }} />
        }
      />
      <PlanBrandSheet isOpen={brandSheet.isOpen} onClose={brandSheet.close} />
    </ScreenLayout>
  );
}
