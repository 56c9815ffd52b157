import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { layout } from '../styles/layout';
import { sizes, spacing } from '../styles/tokens';
import { AppText } from './AppText';

interface SectionProps {
  title: string;
  /** A short remark opposite the title. It is a button when `onNotePress` is given. */
  note?: string;
  onNotePress?(): void;
  children: ReactNode;
}

export function Section({ title, note, onNotePress, children }: SectionProps): ReactElement {
  const noteText = note ? (
    <AppText variant="label" color={onNotePress ? 'link' : 'muted'} style={styles.note}>
      {note}
    </AppText>
  ) : null;
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <AppText role="heading" variant="sectionTitle" color="primary" style={layout.shrink}>
          {title}
        </AppText>
        {note && onNotePress ? (
          <Pressable
            role="button"
            onPress={() => onNotePress()}
            style={({ pressed }) => [styles.noteButton, pressed && layout.pressed]}
          >
            {noteText}
          </Pressable>
        ) : (
          noteText
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.small, marginTop: spacing.tiny },
  heading: { ...layout.spreadRow, flexWrap: 'wrap' },
  note: { maxWidth: '100%' },
  // The negative margin keeps the heading's height while the target stays large enough.
  noteButton: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    marginVertical: -spacing.medium,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
