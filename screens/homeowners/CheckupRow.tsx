import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { joinDetails } from '../../domain/format';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { useAppNavigation } from '../../navigation/routes';
import type { DueCheckup } from '../../store/homeowners/dueCheckups';
import { useCompany } from '../../store/session/hooks';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { CreateCheckupJobButton } from './CreateCheckupJobButton';

export function CheckupRow({ checkup }: { checkup: DueCheckup }): ReactElement {
  const { well, site, customer, dueDate, status } = checkup;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDay } = useDateFormat();
  const { plan } = useCompany();
  const { isLargeText } = useWindowLayout();
  const isOverdue = status === 'overdue';
  return (
    <View style={isLargeText ? styles.stacked : layout.spreadRow}>
      <View style={!isLargeText && layout.fill}>
        <ListRow
          title={customer.name}
          subtitle={joinDetails(well.name, site.address)}
          hasChevron={!plan.connect}
          onPress={() => navigation.navigate('WellDetail', { wellId: well.id })}
        >
          <AppText variant="secondary" color={isOverdue ? 'error' : 'warning'}>
            {t(isOverdue ? 'homeowners.checkups.overdueSince' : 'homeowners.checkups.dueOn', {
              day: formatDay(dueDate),
            })}
          </AppText>
        </ListRow>
      </View>
      {plan.connect && <CreateCheckupJobButton wellId={well.id} />}
    </View>
  );
}

const styles = StyleSheet.create({ stacked: { paddingBottom: spacing.medium } });
