import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { InitialsTile } from '../../components/IconTile';
import { ListPlaceholder } from '../../components/ListPlaceholder';
import { ListRow } from '../../components/ListRow';
import { canUnlockKiosk } from '../../domain/kiosk/roster';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { leaveKiosk } from '../../store/kiosk/actions';
import { layout } from '../../styles/layout';
import { KioskStep } from './KioskStep';
import { MemberPinPad } from './MemberPinPad';

export function KioskExit(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const members = useAppSelector(state => state.kiosk.roster?.members);
  const [ownerId, setOwnerId] = useState<string | null>(null);
  const owners = members?.filter(canUnlockKiosk) ?? [];
  const owner = owners.length === 1 ? owners[0] : owners.find(({ id }) => id === ownerId);

  if (owner) {
    return (
      <KioskStep>
        <MemberPinPad
          key={owner.id}
          member={owner}
          title={t('kiosk.exit.enterPin')}
          onVerified={() => dispatch(leaveKiosk(owner.id))}
        />
      </KioskStep>
    );
  }
  if (owners.length === 0) {
    return (
      <KioskStep>
        <ListPlaceholder
          icon="lock-closed-outline"
          title={t('kiosk.exit.noOwnerTitle')}
          message={t('kiosk.exit.noOwnerMessage')}
        />
      </KioskStep>
    );
  }
  return (
    <KioskStep>
      <AppText role="heading" variant="pushedTitle" style={layout.centeredText}>
        {t('kiosk.exit.pickOwner')}
      </AppText>
      <RowGroup>
        {owners.map(({ id, name }) => (
          <ListRow
            key={id}
            title={name}
            leading={<InitialsTile name={name} />}
            onPress={() => setOwnerId(id)}
          />
        ))}
      </RowGroup>
    </KioskStep>
  );
}
