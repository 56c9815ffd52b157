import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import type { SystemDesign } from '../../domain/pumps/design';
import { checkNames, listFailedChecks, type PumpEvaluation } from '../../domain/pumps/evaluation';
import { formatCheckDetail, formatCheckTitle } from './checkText';

const statusOrder = ['failed', 'passed', 'skipped'] as const;
const statusIcons = {
  failed: { name: 'alert-circle', color: 'warning' },
  passed: { name: 'checkmark-circle', color: 'success' },
  skipped: { name: 'help-circle-outline', color: 'muted' },
} as const;

export function CheckList({
  pump,
  design,
}: {
  pump: PumpEvaluation;
  design: SystemDesign;
}): ReactElement {
  const { t } = useTranslation();
  const failedCount = listFailedChecks(pump).length;
  const names = statusOrder.flatMap(status =>
    checkNames.filter(name => pump.checks[name] === status),
  );
  return (
    <Section
      title={t('sizing.checks.title')}
      note={failedCount > 0 ? t('sizing.checks.failedCount', { count: failedCount }) : undefined}
    >
      <RowGroup>
        {names.map(name => (
          <ListRow
            key={name}
            title={formatCheckTitle(name, pump)}
            titleColor={pump.checks[name] === 'skipped' ? 'muted' : undefined}
            subtitle={formatCheckDetail(name, pump, design)}
            leading={<Icon {...statusIcons[pump.checks[name]]} size={24} />}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
