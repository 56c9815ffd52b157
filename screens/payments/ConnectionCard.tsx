import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { StatusBadge } from '../../components/StatusBadge';
import { layout } from '../../styles/layout';
import type { Tone } from '../../styles/tokens';

export interface ConnectionAppearance {
  icon: IconName;
  tone: Tone;
}

interface ConnectionCardProps extends ConnectionAppearance {
  badgeLabel: string;
  heading: string;
  message: string;
  children: ReactNode;
}

/** The state of the company's connection to the payment service or the accounting service. */
export function ConnectionCard(props: ConnectionCardProps): ReactElement {
  const { icon, tone, badgeLabel, heading, message, children } = props;
  return (
    <Card>
      <View style={layout.spreadRow}>
        <IconTile icon={icon} tone={tone} />
        <StatusBadge tone={tone} label={badgeLabel} />
      </View>
      <AppText role="heading" variant="metric">
        {heading}
      </AppText>
      <AppText color="muted">{message}</AppText>
      {children}
    </Card>
  );
}
