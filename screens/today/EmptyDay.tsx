import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { useAppNavigation } from '../../navigation/routes';
import { usePermission } from '../../store/session/hooks';
import { layout } from '../../styles/layout';

export function EmptyDay({ isMissingCrew }: { isMissingCrew: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canBook = usePermission('board.edit');
  const workerMessage = t(isMissingCrew ? 'today.empty.noCrew' : 'today.empty.worker');
  return (
    <Card>
      <View style={layout.row}>
        <IconTile icon="sunny-outline" />
        <View style={layout.fill}>
          <AppText variant="rowTitle">{t('today.empty.title')}</AppText>
          <AppText variant="secondary">{canBook ? t('today.empty.office') : workerMessage}</AppText>
        </View>
      </View>
      {canBook && (
        <ActionButton
          title={t('today.empty.action')}
          icon="call-outline"
          isCompact
          onPress={() => navigation.navigate('NewCall', {})}
        />
      )}
    </Card>
  );
}
