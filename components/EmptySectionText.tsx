import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Card } from './Card';

/** Stands in for the rows of a section that has none. */
export function EmptySectionText({ text }: { text: string }): ReactElement {
  return (
    <Card>
      <AppText color="muted">{text}</AppText>
    </Card>
  );
}
