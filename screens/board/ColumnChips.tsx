import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { layout } from '../../styles/layout';
import { radii, sizes, spacing } from '../../styles/tokens';
import type { Palette } from '../../theme';
import { CrewDot } from '../crews/CrewDot';
import { formatColumnName, type BoardColumn } from './boardColumns';
import { DropZone } from './DropZone';
import type { BoardDrag } from './useBoardDrag';

/** Keeps the chip before the selected one in view. */
const leadingWidth = 160;

interface ColumnChipsProps {
  columns: BoardColumn[];
  selectedIndex: number;
  drag: BoardDrag;
  onSelect(index: number): void;
}

/** Names the columns on a phone. A chip shows its column, and accepts a dragged job. */
export function ColumnChips({
  columns,
  selectedIndex,
  drag,
  onSelect,
}: ColumnChipsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const scrollRef = useRef<ScrollView>(null);
  const chipOffsets = useRef<number[]>([]);
  useEffect(() => {
    const x = Math.max(0, (chipOffsets.current[selectedIndex] ?? 0) - leadingWidth);
    scrollRef.current?.scrollTo({ x });
  }, [selectedIndex]);

  return (
    <View role="radiogroup" style={styles.bar}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        {columns.map(({ key, kind, crew, jobCount }, index) => (
          <Pressable
            key={key}
            role="radio"
            aria-checked={index === selectedIndex}
            onPress={() => onSelect(index)}
            onLayout={event => {
              chipOffsets.current[index] = event.nativeEvent.layout.x;
            }}
            style={({ pressed }) => pressed && layout.pressed}
          >
            <DropZone
              drag={drag}
              kind="chip"
              targetKey={key}
              radius={radii.pill}
              style={styles.target}
            >
              <View style={[styles.chip, index === selectedIndex && styles.selectedChip]}>
                {crew && <CrewDot color={crew.color} size={8} />}
                <AppText variant="label" color={index === selectedIndex ? 'primary' : 'muted'}>
                  {t('board.columnChip', {
                    name: formatColumnName({ kind, crew }),
                    count: jobCount,
                  })}
                </AppText>
              </View>
            </DropZone>
          </Pressable>
        ))}
      </ScrollView>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    bar: { marginHorizontal: -spacing.page },
    content: { paddingHorizontal: spacing.page - 3 },
    target: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: 3 },
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: 10,
      paddingVertical: spacing.small,
      borderWidth: 1,
      borderRadius: radii.pill,
      borderColor: palette.inputFill,
      backgroundColor: palette.inputFill,
    },
    selectedChip: { borderColor: palette.primary, backgroundColor: palette.primaryTint },
  });
