import { useEffect } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { savePreferences } from '../../store/preferences/slice';
import { hasRecords } from '../../store/records/queries';
import { useCompany, usePermission } from '../../store/session/hooks';

/** Opens the setup steps once, for the owner of a company in which nothing has been done yet. */
export function useGuidedSetup(): void {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const canEdit = usePermission('company.edit');
  const { hasQuoteDefaults } = useCompany();
  const isUnused = useAppSelector(
    ({ preferences, replica }) =>
      !preferences.hasStartedSetup && !hasRecords(replica.tables, 'customer'),
  );
  const shouldStart = canEdit && isUnused && !hasQuoteDefaults;

  useEffect(() => {
    if (shouldStart) {
      dispatch(savePreferences({ hasStartedSetup: true }));
      navigation.navigate('CompanyDetailsEditor', { isGuided: true });
    }
  }, [shouldStart, dispatch, navigation]);
}
