import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { RowGroup } from '../../components/Card';
import { FilterChips } from '../../components/FilterChips';
import type { DesignMatches, PumpEvaluation } from '../../domain/pumps/evaluation';
import { spacing } from '../../styles/tokens';
import { MatchRow } from './MatchRow';
import { formatHp } from './sizingText';

interface FilteredMatchesProps extends DesignMatches {
  flowGpm: number;
  onMatchPress(match: PumpEvaluation): void;
}

const collapsedMatchCount = 8;

/** The matches under their brand and hp filters. A filter that no match satisfies is ignored. */
export function FilteredMatches({
  matches,
  bestFit,
  flowGpm,
  onMatchPress,
}: FilteredMatchesProps): ReactElement {
  const { t } = useTranslation();
  const [chosenBrand, setChosenBrand] = useState<string | null>(null);
  const [chosenHp, setChosenHp] = useState<number | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);

  const brands = [...new Set(matches.map(({ model }) => model.brand))].sort();
  const brand = brands.find(name => name === chosenBrand) ?? null;
  const brandMatches = matches.filter(({ model }) => brand === null || model.brand === brand);
  const hpValues = [...new Set(brandMatches.map(({ model }) => model.hp))].sort(
    (first, second) => first - second,
  );
  const hp = hpValues.find(value => value === chosenHp) ?? null;
  const filteredMatches = brandMatches.filter(({ model }) => hp === null || model.hp === hp);
  const shownMatches = filteredMatches.filter(
    (match, index) => isExpanded || index < collapsedMatchCount || match === bestFit,
  );
  return (
    <>
      {(brands.length > 1 || hpValues.length > 1) && (
        <View style={styles.filters}>
          {brands.length > 1 && (
            <FilterChips
              options={[
                { value: null, label: t('sizing.matches.allBrands') },
                ...brands.map(value => ({ value, label: value })),
              ]}
              value={brand}
              onChange={setChosenBrand}
            />
          )}
          {hpValues.length > 1 && (
            <FilterChips
              options={[
                { value: null, label: t('sizing.matches.anyHp') },
                ...hpValues.map(value => ({ value, label: formatHp(value) })),
              ]}
              value={hp}
              onChange={setChosenHp}
            />
          )}
        </View>
      )}
      <RowGroup>
        {shownMatches.map(match => (
          <MatchRow
            key={match.model.id}
            match={match}
            flowGpm={flowGpm}
            isBestFit={match === bestFit}
            onPress={() => onMatchPress(match)}
          />
        ))}
        {shownMatches.length < filteredMatches.length && (
          <ActionButton
            title={t('sizing.matches.showAll', { count: filteredMatches.length })}
            variant="plain"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({ filters: { gap: spacing.tiny } });
