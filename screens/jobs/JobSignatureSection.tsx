import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { joinDetails } from '../../domain/format';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useRecordsBy } from '../../store/records/hooks';
import { sortNewestFirst } from '../../utils/sorting';
import { SignatureDrawing } from './SignatureDrawing';

/** A job that was reopened and completed again can have several signatures. */
export function JobSignatureSection({ jobId }: { jobId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDayOfInstant } = useDateFormat();
  const signatures = useRecordsBy('jobSignature', 'jobId', jobId);
  if (signatures.length === 0) {
    return null;
  }
  return (
    <Section title={t('jobs.signature.title')}>
      {sortNewestFirst(signatures, signature => signature.createdAt).map(signature => {
        const caption = t('jobs.signature.signedBy', { name: signature.signerName });
        return (
          <Card key={signature.id}>
            <SignatureDrawing svgPath={signature.svgPath} label={caption} />
            <AppText variant="secondary">
              {joinDetails(caption, formatDayOfInstant(signature.createdAt))}
            </AppText>
          </Card>
        );
      })}
    </Section>
  );
}
