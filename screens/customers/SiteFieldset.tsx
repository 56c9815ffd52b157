import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { FieldRow } from '../../components/forms/FieldFrame';
import { TextField } from '../../components/forms/TextField';
import { SettingsPrompt } from '../../components/SettingsPrompt';
import { useRequest } from '../../hooks/useRequest';
import { useToggle } from '../../hooks/useToggle';
import { usePlatform } from '../../store/hooks';
import { showErrorToast } from '../../utils/toasts';

const coordinateDecimalPlaces = 6;

/** The fields of the form's `site` group. */
export function SiteFieldset(): ReactElement {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const { locator } = usePlatform();
  const settingsPrompt = useToggle();

  const fillLocation = useRequest(async () => {
    const reading = await locator.readLocation();
    if (reading.outcome === 'located') {
      setValue('site.lat', reading.lat.toFixed(coordinateDecimalPlaces), { shouldDirty: true });
      setValue('site.lng', reading.lng.toFixed(coordinateDecimalPlaces), { shouldDirty: true });
    } else if (reading.outcome === 'denied') {
      settingsPrompt.open();
    } else {
      showErrorToast(t('customers.fields.locationUnavailable'));
    }
  });

  return (
    <>
      <TextField name="site.address" label={t('customers.fields.address')} kind="name" />
      <TextField
        name="site.accessNotes"
        label={t('customers.fields.accessNotes')}
        placeholder={t('customers.fields.accessNotesPlaceholder')}
        kind="multiline"
      />
      <FieldRow>
        <TextField name="site.lat" label={t('customers.fields.lat')} kind="signedOrFraction" />
        <TextField name="site.lng" label={t('customers.fields.lng')} kind="signedOrFraction" />
      </FieldRow>
      <ActionButton
        title={t('customers.fields.useLocation')}
        icon="locate-outline"
        variant="secondary"
        isCompact
        isLoading={fillLocation.isPending}
        onPress={fillLocation.run}
      />
      <SettingsPrompt
        message={t('customers.fields.locationDenied')}
        isOpen={settingsPrompt.isOpen}
        onClose={settingsPrompt.close}
      />
    </>
  );
}
