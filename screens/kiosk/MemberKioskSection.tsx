import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useAppNavigation } from '../../navigation/routes';

export function MemberKioskSection({ memberId }: { memberId: string }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <Section title={t('kiosk.sectionTitle')}>
      <RowGroup>
        <ListRow
          title={t('kiosk.pin.resetTitle')}
          subtitle={t('kiosk.pin.resetHint')}
          leading={<IconTile icon="keypad-outline" />}
          onPress={() => navigate('KioskPin', { memberId })}
        />
      </RowGroup>
    </Section>
  );
}
