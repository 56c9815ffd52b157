import { Skeleton } from '@rneui/themed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { layout } from '../styles/layout';
import { radii } from '../styles/tokens';
import type { Palette } from '../theme';

export function LoadingRows({ rowCount = 3 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const animation = useReducedMotion() ? 'none' : 'pulse';
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={layout.tightStack}>
      {Array.from({ length: rowCount }, (_row, index) => (
        <Skeleton
          key={index}
          aria-hidden
          animation={animation}
          height={56}
          style={styles.row}
          skeletonStyle={styles.pulse}
        />
      ))}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    row: { borderRadius: radii.control, backgroundColor: palette.inputFill },
    pulse: { backgroundColor: palette.border },
  });
