import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingRows } from '../../components/LoadingRows';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { calculateDesignTdh } from '../../domain/pumps/design';
import { evaluateModels, type PumpEvaluation } from '../../domain/pumps/evaluation';
import { useAppNavigation } from '../../navigation/routes';
import { selectIsMissingCurves, selectUsableModels } from '../../store/catalog/selectors';
import { useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/sync/slice';
import { FilteredMatches } from './FilteredMatches';
import { LockedBrands } from './LockedBrands';
import { NoBestFitAdvice, NoMatchAdvice } from './MatchAdvice';
import { SaveSizingButton } from './SaveSizingButton';
import { formatHp } from './sizingText';
import type { SizingDraft } from './Stack';

export function MatchList({ draft }: { draft: SizingDraft }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const models = useAppSelector(selectUsableModels);
  const isMissingCurves = useAppSelector(selectIsMissingCurves);
  const isOffline = useAppSelector(selectIsOffline);
  const { flowGpm } = draft.inputs;
  const { tdhFt } = calculateDesignTdh(draft);

  function openPump({ model }: PumpEvaluation): void {
    navigation.navigate('PumpDetail', { modelId: model.id, draft });
  }

  if (tdhFt <= 0) {
    return <Notice tone="warning" text={t('errors.no_head_required')} />;
  }
  const { matches, bestFit } = evaluateModels(models, draft);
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
        <NoMatchAdvice models={models} design={draft} />
      )}
      {matches.length > 0 && !bestFit && <NoBestFitAdvice matches={matches} />}
      {bestFit && (
        <Notice
          tone="success"
          text={t('sizing.matches.bestFitPump', {
            brand: bestFit.model.brand,
            model: bestFit.model.model,
            hp: formatHp(bestFit.model.hp),
          })}
          trailingText={t('sizing.matches.view')}
          onPress={() => openPump(bestFit)}
        />
      )}
      {matches.length > 0 && (
        <FilteredMatches
          matches={matches}
          bestFit={bestFit}
          flowGpm={flowGpm}
          onMatchPress={openPump}
        />
      )}
      <LockedBrands flowGpm={flowGpm} tdhFt={tdhFt} />
      <SaveSizingButton draft={draft} chosenModel={null} />
    </Section>
  );
}
