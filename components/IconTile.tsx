import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../hooks/useThemedStyles';
import { radii, sizes, tones, type Tone } from '../styles/tokens';
import { formatInitials } from '../utils/format';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
}

export function IconTile({ icon, tone = 'primary' }: IconTileProps): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.tile, { backgroundColor: usePalette()[background] }]}>
      <Icon name={icon} color={foreground} size={22} />
    </View>
  );
}

export function InitialsTile({ name }: { name: string }): ReactElement {
  return (
    <View
      aria-hidden
      style={[styles.tile, styles.round, { backgroundColor: usePalette().primaryTint }]}
    >
      <AppText variant="sectionTitle" color="primary" allowFontScaling={false}>
        {formatInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: { borderRadius: radii.pill },
});
