import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import type { ImportKind } from '../../domain/imports/fields';
import { useAppNavigation } from '../../navigation/routes';
import { usePermission } from '../../store/session/hooks';

/** Renders nothing for a role that may not import. */
export function ImportButton({ kind }: { kind: ImportKind }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canImport = usePermission('imports.run');
  return canImport ? (
    <ActionButton
      title={t('imports.title')}
      icon="document-text-outline"
      variant="secondary"
      onPress={() => navigation.navigate('Import', { kind })}
    />
  ) : null;
}
