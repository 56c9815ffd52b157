import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { EmptySectionText } from '../../components/EmptySectionText';
import { Form } from '../../components/forms/Form';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { LoadingRows } from '../../components/LoadingRows';
import { Notice } from '../../components/Notice';
import { RetryNotice } from '../../components/RetryNotice';
import { ScreenLayout } from '../../components/ScreenLayout';
import { Section } from '../../components/Section';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useFocusedRequest } from '../../hooks/useFocusedRequest';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useAppNavigation } from '../../navigation/routes';
import type { ApiClient, ApiSchemas } from '../../services/apiClient';
import { useAppDispatch } from '../../store/hooks';
import { startKiosk } from '../../store/kiosk/actions';
import { useActor, usePermission } from '../../store/session/hooks';
import { KioskRow } from './KioskRow';

type KioskOverview = ApiSchemas['KioskOverview'];

const steps = [
  { textKey: 'clock', icon: 'time-outline' },
  { textKey: 'erase', icon: 'shield-checkmark-outline' },
  { textKey: 'leave', icon: 'lock-closed-outline' },
] as const;

function loadOverview(api: ApiClient): Promise<KioskOverview> {
  return api.get('/kiosks', {});
}

function MissingPinNotice({ hasOwnerPin, namesWithoutPin }: KioskOverview): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const isOwner = useActor().role === 'owner';
  if (!hasOwnerPin) {
    return (
      <Notice
        tone="warning"
        text={t('errors.owner_pin_required')}
        trailingText={isOwner ? t('kiosk.setup.setOwnPin') : undefined}
        onPress={isOwner ? () => navigate('KioskPin') : undefined}
      />
    );
  }
  return namesWithoutPin.length > 0 ? (
    <Notice
      tone="neutral"
      text={t('kiosk.setup.withoutPin', { names: namesWithoutPin.join(', ') })}
    />
  ) : null;
}

export function KioskSetup(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const canManage = usePermission('time.manage');
  const { data: overview, errorText, reload } = useFocusedRequest(loadOverview);
  const form = useForm({ defaultValues: { name: '' } });
  const handleSubmit = useFormSubmit(form, ({ name }) => dispatch(startKiosk(name)));

  if (!canManage) {
    return <UnavailableScreen title={t('kiosk.setup.title')} reason="forbidden" />;
  }
  return (
    <Form form={form}>
      <ScreenLayout
        isSingleColumn
        title={t('kiosk.setup.title')}
        footer={<SubmitButton title={t('kiosk.setup.start')} onPress={handleSubmit} />}
      >
        {overview && <MissingPinNotice {...overview} />}
        <TextField name="name" label={t('kiosk.setup.name')} hint={t('kiosk.setup.nameHint')} />
        <Section title={t('kiosk.setup.whatHappens')}>
          <RowGroup>
            {steps.map(({ textKey, icon }) => (
              <ListRow
                key={textKey}
                title={t(`kiosk.setup.${textKey}`)}
                subtitle={t(`kiosk.setup.${textKey}Hint`)}
                leading={<IconTile icon={icon} />}
              />
            ))}
          </RowGroup>
        </Section>
        <Section title={t('kiosk.setup.kiosks')}>
          {errorText && <RetryNotice text={errorText} onRetry={reload} />}
          {!overview && !errorText && <LoadingRows rowCount={1} />}
          {overview?.kiosks.length === 0 && <EmptySectionText text={t('kiosk.setup.noKiosks')} />}
          {overview && overview.kiosks.length > 0 && (
            <RowGroup>
              {overview.kiosks.map(kiosk => (
                <KioskRow key={kiosk.id} kiosk={kiosk} onRevoked={reload} />
              ))}
            </RowGroup>
          )}
        </Section>
      </ScreenLayout>
    </Form>
  );
}
