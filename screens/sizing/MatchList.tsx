import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { RowGroup } from '../../components/Card';
import { LoadingRows } from '../../components/LoadingRows';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { calculateTdh, findMatchingModels } from '../../domain/sizing';
import { useAppNavigation } from '../../navigation/routes';
import { selectIsMissingCurves, selectUsableModels } from '../../store/catalog/selectors';
import { useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/sync/slice';
import { LockedBrands } from './LockedBrands';
import { MatchRow } from './MatchRow';
import { SaveSizingButton } from './SaveSizingButton';
import type { SizingDraft } from './Stack';

const collapsedMatchCount = 8;

export function MatchList({ draft }: { draft: SizingDraft }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const models = useAppSelector(selectUsableModels);
  const isMissingCurves = useAppSelector(selectIsMissingCurves);
  const isOffline = useAppSelector(selectIsOffline);
  const [isExpanded, setIsExpanded] = useState(false);
  const { flowGpm } = draft.inputs;
  const { tdhFt } = calculateTdh(draft.inputs);

  if (tdhFt <= 0) {
    return <Notice tone="warning" text={t('errors.no_head_required')} />;
  }
  const matches = findMatchingModels(models, flowGpm, tdhFt);
  const shownMatches = isExpanded ? matches : matches.slice(0, collapsedMatchCount);
  return (
    <Section
      title={t('sizing.matches.title')}
      note={matches.length > 1 ? t('sizing.matches.order') : undefined}
    >
      {isMissingCurves &&
        (isOffline ? (
          <Notice tone="warning" text={t('sizing.matches.curvesMissing')} />
        ) : (
          <LoadingRows />
        ))}
      {models.length > 0 && matches.length === 0 && (
        <Notice tone="warning" text={t('sizing.matches.none')} />
      )}
      {matches.length > 0 && (
        <RowGroup>
          {shownMatches.map(match => (
            <MatchRow
              key={match.model.id}
              match={match}
              flowGpm={flowGpm}
              onPress={() => navigation.navigate('PumpDetail', { modelId: match.model.id, draft })}
            />
          ))}
          {shownMatches.length < matches.length && (
            <ActionButton
              title={t('sizing.matches.showAll', { count: matches.length })}
              variant="plain"
              onPress={() => setIsExpanded(true)}
            />
          )}
        </RowGroup>
      )}
      <LockedBrands flowGpm={flowGpm} tdhFt={tdhFt} />
      <SaveSizingButton draft={draft} chosenModel={null} />
    </Section>
  );
}
