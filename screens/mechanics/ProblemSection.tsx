import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ExpandableRows } from '../../components/ExpandableRows';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { MenuSheet } from '../../components/MenuSheet';
import { RecordSyncBadge } from '../../components/RecordSyncBadge';
import { Section } from '../../components/Section';
import { joinDetails } from '../../domain/format';
import type { TruckProblem } from '../../domain/mechanics/records';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useSubmitMutations } from '../../hooks/useSubmitMutations';
import { useToggle } from '../../hooks/useToggle';
import { useAppNavigation } from '../../navigation/routes';
import { useRecord } from '../../store/records/hooks';
import { useShopAccess } from './useShopAccess';
import { useOpenProblems } from './useTrucks';

function ProblemRow({ problem }: { problem: TruckProblem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const submit = useSubmitMutations();
  const { canEdit } = useShopAccess();
  const { formatDayOfInstant } = useDateFormat();
  const reporter = useRecord('member', problem.memberId);
  const menu = useToggle();
  const { id, truckId } = problem;
  return (
    <>
      <ListRow
        title={joinDetails(reporter?.name, formatDayOfInstant(problem.createdAt))}
        leading={<IconTile icon="warning-outline" tone="error" />}
        trailing={<RecordSyncBadge type="truckProblem" id={id} />}
        onPress={canEdit ? menu.open : undefined}
      >
        <AppText>{problem.description}</AppText>
      </ListRow>
      <MenuSheet
        title={t('mechanics.problems.menuTitle')}
        items={[
          {
            title: t('mechanics.problems.logRepair'),
            icon: 'construct-outline',
            onPress: () => navigation.navigate('MaintenanceEditor', { truckId, problemId: id }),
          },
          {
            title: t('mechanics.problems.markFixed'),
            icon: 'checkmark',
            onPress: () => submit({ type: 'resolveTruckProblem', input: { id } }),
          },
        ]}
        isOpen={menu.isOpen}
        onClose={menu.close}
      />
    </>
  );
}

export function ProblemSection({ truckId }: { truckId: string }): ReactElement | null {
  const { t } = useTranslation();
  const problems = useOpenProblems(truckId);
  if (problems.length === 0) {
    return null;
  }
  return (
    <Section title={t('mechanics.problems.title')}>
      <ExpandableRows
        items={problems}
        renderRow={problem => <ProblemRow key={problem.id} problem={problem} />}
      />
    </Section>
  );
}
