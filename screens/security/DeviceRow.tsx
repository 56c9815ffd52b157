import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconAction } from '../../components/IconAction';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { StatusBadge } from '../../components/StatusBadge';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useToggle } from '../../hooks/useToggle';
import type { ApiSchemas } from '../../services/apiClient';
import { useApi } from '../../store/hooks';
import { formatError } from '../../utils/errorText';
import { showErrorToast, showSuccessToast } from '../../utils/toasts';

interface DeviceRowProps {
  device: ApiSchemas['AccountSecurity']['devices'][number];
  onRevoked(): void;
}

export function DeviceRow({ device, onRevoked }: DeviceRowProps): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const { formatDayOfInstant } = useDateFormat();
  const confirmSheet = useToggle();
  const name = device.deviceName || t('security.devices.unnamed');

  async function handleRevoke(): Promise<void> {
    try {
      await api.delete('/account/devices/{id}', { path: { id: device.id } });
      showSuccessToast(t('security.devices.revoked', { name }));
      onRevoked();
    } catch (error) {
      showErrorToast(formatError(error));
    }
  }

  return (
    <>
      <ListRow
        title={name}
        subtitle={t('security.devices.lastUsed', { day: formatDayOfInstant(device.lastUsedAt) })}
        leading={<IconTile icon="phone-portrait-outline" tone="neutral" />}
        trailing={
          device.isCurrent ? (
            <StatusBadge tone="success" label={t('security.devices.current')} />
          ) : (
            <IconAction
              icon="log-out-outline"
              label={t('security.devices.revoke', { name })}
              onPress={confirmSheet.open}
            />
          )
        }
      />
      <ConfirmSheet
        title={t('security.devices.revokeTitle', { name })}
        message={t('security.devices.revokeMessage')}
        confirmTitle={t('auth.signOut')}
        isDestructive
        isOpen={confirmSheet.isOpen}
        onClose={confirmSheet.close}
        onConfirm={handleRevoke}
      />
    </>
  );
}
