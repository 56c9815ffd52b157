import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { RowGroup } from '../../components/Card';
import { IconAction } from '../../components/IconAction';
import { ListRow } from '../../components/ListRow';
import type { PumpEvaluation } from '../../domain/pumps/evaluation';
import { formatPumpSummary } from './checkText';
import { formatModelName } from './sizingText';

interface ComparedPumpsProps {
  pumps: PumpEvaluation[];
  onChoose(modelId: string): void;
  onRemove(modelId: string): void;
}

export function ComparedPumps({ pumps, onChoose, onRemove }: ComparedPumpsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {pumps.map(pump => (
        <ListRow
          key={pump.model.id}
          title={formatModelName(pump.model)}
          subtitle={formatPumpSummary(pump)}
          trailing={
            <>
              <ActionButton
                title={t('common.choose')}
                variant="plain"
                isCompact
                onPress={() => onChoose(pump.model.id)}
              />
              <IconAction
                icon="close"
                variant="plain"
                color="muted"
                label={t('sizing.compare.remove', { model: pump.model.model })}
                onPress={() => onRemove(pump.model.id)}
              />
            </>
          }
        />
      ))}
    </RowGroup>
  );
}
