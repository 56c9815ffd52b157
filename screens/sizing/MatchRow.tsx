import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { StatusBadge } from '../../components/StatusBadge';
import { formatNumber, joinDetails } from '../../domain/format';
import { listFailedChecks, type PumpEvaluation } from '../../domain/pumps/evaluation';
import { layout } from '../../styles/layout';
import { formatCheckTitle } from './checkText';
import { formatHp, formatModelName } from './sizingText';

interface MatchRowProps {
  match: PumpEvaluation;
  flowGpm: number;
  isBestFit: boolean;
  onPress(): void;
}

export function MatchRow({ match, flowGpm, isBestFit, onPress }: MatchRowProps): ReactElement {
  const { t } = useTranslation();
  const { model, headFt, surplusFt } = match;
  const failedChecks = listFailedChecks(match);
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
          tone={failedChecks.length === 0 ? 'success' : 'neutral'}
          label={t('sizing.matches.surplus', { surplus: formatNumber(surplusFt, 0) })}
        />
      }
      onPress={onPress}
    >
      {failedChecks.map(name => (
        <AppText key={name} variant="secondary" color="warning">
          {formatCheckTitle(name, match)}
        </AppText>
      ))}
      {(isBestFit || model.isCompanyCurve) && (
        <View style={layout.wrappingRow}>
          {isBestFit && <StatusBadge tone="success" label={t('sizing.matches.bestFit')} />}
          {model.isCompanyCurve && <StatusBadge tone="primary" label={t('sizing.curves.badge')} />}
        </View>
      )}
    </ListRow>
  );
}
