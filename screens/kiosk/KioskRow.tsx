import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconAction } from '../../components/IconAction';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useToggle } from '../../hooks/useToggle';
import type { ApiSchemas } from '../../services/apiClient';
import { useCompany } from '../../store/session/hooks';
import { useServerAction } from '../../hooks/useServerAction';
import { formatClock } from './formatClock';

interface KioskRowProps {
  kiosk: ApiSchemas['KioskOverview']['kiosks'][number];
  onRevoked(): void;
}

export function KioskRow({ kiosk, onRevoked }: KioskRowProps): ReactElement {
  const { id, name, lastSyncedAt } = kiosk;
  const { t } = useTranslation();
  const { timeZone } = useCompany();
  const confirmSheet = useToggle();
  const { send } = useServerAction();
  return (
    <>
      <ListRow
        title={name}
        subtitle={t('kiosk.setup.lastSynced', formatClock(lastSyncedAt, timeZone))}
        leading={<IconTile icon="tablet-portrait-outline" tone="neutral" />}
        trailing={
          <IconAction
            icon="power-outline"
            label={t('kiosk.setup.revokeNamed', { name })}
            onPress={confirmSheet.open}
          />
        }
      />
      <ConfirmSheet
        title={t('kiosk.setup.revokeTitle', { name })}
        message={t('kiosk.setup.revokeMessage')}
        confirmTitle={t('kiosk.setup.revoke')}
        isDestructive
        isOpen={confirmSheet.isOpen}
        onClose={confirmSheet.close}
        onConfirm={() =>
          send(
            api => api.delete('/kiosks/{id}', { path: { id } }).then(onRevoked),
            t('kiosk.setup.revoked', { name }),
          )
        }
      />
    </>
  );
}
