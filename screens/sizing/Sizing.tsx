import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EmptySectionText } from '../../components/EmptySectionText';
import { Form } from '../../components/forms/Form';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { TwoPane } from '../../components/TwoPane';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { summarizePump } from '../../domain/equipment/wellContents';
import { joinDetails } from '../../domain/format';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { useRecord, useRecordsBy } from '../../store/records/hooks';
import { usePermission } from '../../store/session/hooks';
import { PlanBrandNotice } from '../brands/PlanBrandNotice';
import { useWellWithParents } from '../customers/useCustomerRecords';
import { MatchList } from './MatchList';
import { OptionalFields } from './OptionalFields';
import { SizingFields } from './SizingFields';
import {
  buildBlankValues,
  buildValuesFromDesign,
  parseSizingValues,
  type SizingValues,
} from './sizingValues';
import { TdhCard } from './TdhCard';

export function Sizing({ route }: ScreenProps<'Sizing'>): ReactElement {
  const { wellId = null, sourceRunId } = route.params;
  const { t } = useTranslation();
  const canSize = usePermission('sizing.edit');
  const { well, customer } = useWellWithParents(wellId);
  const { settingDepthFt } = summarizePump(useRecordsBy('equipment', 'wellId', wellId));
  const sourceRun = useRecord('sizingRun', sourceRunId);
  const preferredPipeId = useAppSelector(state => state.preferences.pipeOptionId);
  const form = useForm({
    defaultValues: sourceRun
      ? buildValuesFromDesign(sourceRun, well)
      : buildBlankValues(well, preferredPipeId, settingDepthFt),
  });
  const values = useWatch({ control: form.control }) as SizingValues;
  const { design, errorTexts } = parseSizingValues(values);

  if (!canSize) {
    return <UnavailableScreen title={t('sizing.title')} reason="forbidden" />;
  }
  return (
    <ScreenLayout
      title={t('sizing.title')}
      subtitle={well ? joinDetails(well.name, customer?.name) : t('sizing.noWell')}
    >
      <PlanBrandNotice />
      <TwoPane
        first={
          <Form form={form}>
            <SizingFields errorTexts={errorTexts} />
            <TdhCard design={design} />
            <OptionalFields design={design} errorTexts={errorTexts} />
          </Form>
        }
        second={
          design ? (
            <MatchList draft={{ ...design, wellId }} />
          ) : (
            <Section title={t('sizing.matches.title')}>
              <EmptySectionText text={t('sizing.matches.incomplete')} />
            </Section>
          )
        }
      />
    </ScreenLayout>
  );
}
