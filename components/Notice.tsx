import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { usePalette } from '../hooks/useThemedStyles';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { layout } from '../styles/layout';
import { radii, sizes, spacing, tones, type Tone } from '../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const defaultIcons: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  primary: 'information-circle-outline',
  success: 'checkmark-circle',
  warning: 'warning-outline',
  error: 'alert-circle',
};

interface NoticeProps {
  text: string;
  tone: Tone;
  icon?: IconName;
  /** A count or the name of the action, at the end of the line. */
  trailingText?: string;
  onPress?(): void;
}

export function Notice({ text, tone, icon, trailingText, onPress }: NoticeProps): ReactElement {
  const { foreground, background } = tones[tone];
  const noticeStyle = [styles.notice, { backgroundColor: usePalette()[background] }];
  const { isLargeText } = useWindowLayout();
  const content = (
    <>
      <Icon name={icon ?? defaultIcons[tone]} color={foreground} />
      <View style={styles.texts}>
        <AppText
          variant="label"
          color={foreground}
          style={[styles.text, isLargeText && styles.wideText]}
        >
          {text}
        </AppText>
        {trailingText ? (
          <AppText variant="sectionTitle" color={foreground}>
            {trailingText}
          </AppText>
        ) : null}
      </View>
    </>
  );
  if (!onPress) {
    return (
      <View accessible role={tone === 'error' ? 'alert' : undefined} style={noticeStyle}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [noticeStyle, pressed && layout.pressed]}
    >
      {content}
    </Pressable>
  );
}

/** Shows and announces a failure. Renders nothing without `text`. */
export function ErrorNotice({ text }: { text: string | null | undefined }): ReactElement | null {
  useAnnouncement(text);
  return text ? <Notice tone="error" text={text} /> : null;
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
    borderRadius: radii.control,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.small,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: '60%', minWidth: 0 },
  // A count still fits beside the text. The name of an action moves under it.
  wideText: { flexBasis: '80%' },
});
