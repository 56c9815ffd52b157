import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SizingRun } from '../../domain/pumps/records';
import { useShareDownload } from '../../hooks/useShareDownload';
import { customerText } from '../../i18n/customerText';
import { useApi, useAppSelector } from '../../store/hooks';
import { selectRecordSyncState } from '../../store/outbox/selectors';
import { describePdfFile } from './pdfFile';
import { ShareIcon } from './ShareIcon';

type Sizing = Pick<SizingRun, 'wellId' | 'inputs' | 'pipeOptionId' | 'options' | 'chosenModel'> & {
  /** Missing while the sizing is not saved. */
  id?: string;
};

export function ShareSizingButton({ sizing }: { sizing: Sizing }): ReactElement {
  const { id, chosenModel } = sizing;
  const { t } = useTranslation();
  const api = useApi();
  const { share, isPending } = useShareDownload();
  const isUnsynced = useAppSelector(
    state => id !== undefined && selectRecordSyncState(state, 'sizingRun', id) === 'pending',
  );

  function downloadReport(): Promise<ArrayBuffer> {
    return id === undefined
      ? api.downloadByPost('/sizing-report', { body: sizing })
      : api.download('/sizing-runs/{id}/pdf', { path: { id } });
  }

  const baseName = customerText.fileNames.sizingReport(chosenModel?.model ?? '');
  return (
    <ShareIcon
      label={t('documents.shareReport')}
      blocker={isUnsynced ? 'unsynced' : null}
      isPending={isPending}
      onPress={() => share(describePdfFile(baseName), downloadReport)}
    />
  );
}
