import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { StatusBadge } from '../../components/StatusBadge';
import { classifyFlow, findBestFlowGpm } from '../../domain/pumps/bestFlow';
import type { ModelMatch, PumpModel } from '../../domain/sizing';
import { formatNumber, joinDetails } from '../../utils/format';
import { formatHp, formatModelName } from './sizingText';

interface MatchRowProps {
  match: ModelMatch<PumpModel>;
  flowGpm: number;
  onPress(): void;
}

export function MatchRow({ match, flowGpm, onPress }: MatchRowProps): ReactElement {
  const { t } = useTranslation();
  const { model, headFt, surplusFt } = match;
  const flowFit = classifyFlow(model, flowGpm);
  return (
    <ListRow
      title={formatModelName(model)}
      subtitle={joinDetails(
        formatHp(model.hp),
        t('sizing.matches.headAtFlow', {
          head: formatNumber(headFt, 0),
          flow: formatNumber(flowGpm),
        }),
      )}
      trailing={
        <StatusBadge
          tone={flowFit === 'near' ? 'success' : 'neutral'}
          label={t('sizing.matches.surplus', { surplus: formatNumber(surplusFt, 0) })}
        />
      }
      onPress={onPress}
    >
      {flowFit !== 'near' && (
        <AppText variant="secondary" color="warning">
          {t(`sizing.matches.${flowFit}`, { flow: formatNumber(findBestFlowGpm(model), 0) })}
        </AppText>
      )}
    </ListRow>
  );
}
