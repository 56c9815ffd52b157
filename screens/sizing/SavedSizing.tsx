import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OverflowMenu } from '../../components/MenuSheet';
import { ScreenLayout } from '../../components/ScreenLayout';
import { TwoPane } from '../../components/TwoPane';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { joinDetails } from '../../domain/format';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useSubmitMutations } from '../../hooks/useSubmitMutations';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useRecord } from '../../store/records/hooks';
import { usePermission } from '../../store/session/hooks';
import { ShareSizingButton } from '../documents/ShareSizingButton';
import { AddToQuoteButton } from './AddToQuoteButton';
import { MaterialsSection } from './MaterialsSection';
import { SavedPump } from './SavedPump';
import { SizingInputsCard } from './SizingInputsCard';
import { formatHp, formatModelName } from './sizingText';
import { TdhCard } from './TdhCard';

export function SavedSizing({ route }: ScreenProps<'SavedSizing'>): ReactElement {
  const { runId } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const submit = useSubmitMutations();
  const { formatDayOfInstant } = useDateFormat();
  const canEdit = usePermission('sizing.edit');
  const canQuote = usePermission('documents.edit');
  const run = useRecord('sizingRun', runId);
  const author = useRecord('member', run?.memberId);

  function handleDelete(): void {
    if (submit({ type: 'deleteSizingRun', input: { id: runId } })) {
      navigation.goBack();
    }
  }

  if (!run) {
    return <UnavailableScreen title={t('sizing.saved.title')} reason="missing" />;
  }
  const { chosenModel } = run;
  const handleSizeAgain = (): void =>
    navigation.navigate('Sizing', { wellId: run.wellId ?? undefined, sourceRunId: runId });
  return (
    <ScreenLayout
      title={chosenModel ? formatModelName(chosenModel) : t('sizing.saved.title')}
      subtitle={joinDetails(
        chosenModel && formatHp(chosenModel.hp),
        formatDayOfInstant(run.createdAt),
        author?.name,
      )}
      footer={
        canQuote &&
        chosenModel && <AddToQuoteButton draft={run} chosenModel={chosenModel} variant="primary" />
      }
      actions={
        <>
          <ShareSizingButton sizing={run} />
          <OverflowMenu
            title={t('sizing.saved.title')}
            items={[
              canEdit && {
                title: t('sizing.saved.sizeAgain'),
                icon: 'speedometer-outline',
                onPress: handleSizeAgain,
              },
              canEdit && {
                title: t('sizing.saved.delete'),
                icon: 'trash-outline',
                isDestructive: true,
                confirmation: {
                  title: t('sizing.saved.deleteTitle'),
                  message: t('sizing.saved.deleteMessage'),
                  confirmTitle: t('common.delete'),
                },
                onPress: handleDelete,
              },
            ]}
          />
        </>
      }
    >
      {chosenModel ? (
        <TwoPane
          first={<SavedPump run={run} chosenModel={chosenModel} />}
          second={
            <>
              <MaterialsSection design={run} chosenModel={chosenModel} />
              <TdhCard design={run} />
              <SizingInputsCard run={run} />
            </>
          }
        />
      ) : (
        <TwoPane first={<TdhCard design={run} />} second={<SizingInputsCard run={run} />} />
      )}
    </ScreenLayout>
  );
}
