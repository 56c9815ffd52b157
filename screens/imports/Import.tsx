import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ErrorNotice, Notice } from '../../components/Notice';
import { ScreenLayout } from '../../components/ScreenLayout';
import { SegmentedControl } from '../../components/SegmentedControl';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { DomainError } from '../../domain/errors';
import { importKinds, type ImportKind } from '../../domain/imports/fields';
import { importLimits } from '../../domain/imports/limits';
import { useRequest } from '../../hooks/useRequest';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useApi, useAppSelector, usePlatform } from '../../store/hooks';
import { usePermission } from '../../store/session/hooks';
import { selectIsOffline } from '../../store/sync/slice';
import { layout } from '../../styles/layout';
import { importTimeoutMs } from './importApi';
import { ImportHistory } from './ImportHistory';
import { ImportProgress } from './ImportProgress';

function Introduction({ kind }: { kind: ImportKind }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <IconTile icon={kind === 'customers' ? 'people-outline' : 'pricetags-outline'} />
      <AppText role="heading" variant="metric">
        {t(`imports.intro.${kind}.title`)}
      </AppText>
      <AppText color="muted">{t(`imports.intro.${kind}.message`)}</AppText>
      {(['formats', 'previewFirst', 'noMessages'] as const).map(fact => (
        <View key={fact} style={layout.row}>
          <Icon name="checkmark-circle" color="success" />
          <AppText style={layout.shrink}>{t(`imports.${fact}`)}</AppText>
        </View>
      ))}
    </Card>
  );
}

export function Import({ route }: ScreenProps<'Import'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const api = useApi();
  const { documentPicker } = usePlatform();
  const canImport = usePermission('imports.run');
  const isOffline = useAppSelector(selectIsOffline);
  const [kind, setKind] = useState(route.params.kind ?? 'customers');
  const [uploadProgress, setUploadProgress] = useState<number | null>(null);

  const upload = useRequest(async () => {
    setUploadProgress(null);
    const document = await documentPicker.pickDocument();
    if (!document) {
      return;
    }
    if (document.sizeBytes > importLimits.fileBytes) {
      throw new DomainError('import_file_too_large');
    }
    const body = new FormData();
    body.append('file', document.uploadPart);
    setUploadProgress(0);
    const { id } = await api.post('/imports', {
      query: { kind, fileName: document.name },
      body,
      timeout: importTimeoutMs,
      onUploadProgress: ({ progress = 0 }) => setUploadProgress(progress),
    });
    navigation.navigate('ImportDetail', { importId: id });
  });

  if (!canImport) {
    return <UnavailableScreen title={t('imports.title')} reason="forbidden" />;
  }
  const footer = (
    <View style={layout.stack}>
      {isOffline ? (
        <Notice tone="neutral" text={t('common.needsConnection')} />
      ) : (
        <ErrorNotice text={upload.errorText} />
      )}
      {upload.isPending && uploadProgress !== null && (
        <ImportProgress
          label={t(uploadProgress < 1 ? 'imports.uploading' : 'imports.reading')}
          progress={uploadProgress}
        />
      )}
      <ActionButton
        title={t('imports.chooseFile')}
        icon="document-text-outline"
        isLoading={upload.isPending}
        isDisabled={isOffline}
        onPress={upload.run}
      />
    </View>
  );
  return (
    <ScreenLayout isSingleColumn title={t('imports.title')} footer={footer}>
      <SegmentedControl
        options={importKinds.map(value => ({ value, label: t(`imports.kinds.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      <Introduction kind={kind} />
      {!isOffline && <ImportHistory />}
    </ScreenLayout>
  );
}
