import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { EmptySectionText } from '../../components/EmptySectionText';
import { IconAction } from '../../components/IconAction';
import { InitialsTile } from '../../components/IconTile';
import { ListPlaceholder } from '../../components/ListPlaceholder';
import { ListRow } from '../../components/ListRow';
import { LoadingRows } from '../../components/LoadingRows';
import { Notice } from '../../components/Notice';
import { SearchField } from '../../components/SearchField';
import { StatusBadge } from '../../components/StatusBadge';
import { normalizeText } from '../../domain/customers/searchText';
import { resolveOpenShift, type KioskMember } from '../../domain/kiosk/roster';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSyncProblem, syncRequested } from '../../store/sync/slice';
import { layout } from '../../styles/layout';
import { KioskFrame } from './KioskFrame';

const minSearchableMemberCount = 9;

function NameList({ members }: { members: KioskMember[] }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { navigate } = useAppNavigation();
  const events = useAppSelector(state => state.kiosk.events);
  const { isLargeText } = useWindowLayout();
  const [query, setQuery] = useState('');
  const hasSearch = members.length >= minSearchableMemberCount;
  const matches = members.filter(({ name }) => normalizeText(name).includes(normalizeText(query)));

  function handlePick(memberId: string): void {
    setQuery('');
    dispatch(syncRequested());
    navigate('KioskClock', { memberId });
  }

  return (
    <View style={[layout.stack, hasSearch && styles.searchableList]}>
      <AppText role="heading" variant="pushedTitle" style={layout.centeredText}>
        {t('kiosk.pickName')}
      </AppText>
      {hasSearch && (
        <SearchField value={query} onChange={setQuery} placeholder={t('kiosk.searchNames')} />
      )}
      {matches.length === 0 ? (
        <EmptySectionText text={t('common.noMatches')} />
      ) : (
        <RowGroup>
          {matches.map(member => (
            <ListRow
              key={member.id}
              title={member.name}
              subtitle={member.pin ? undefined : t('kiosk.noPin')}
              leading={!isLargeText && <InitialsTile name={member.name} />}
              trailing={
                resolveOpenShift(member, events) && (
                  <StatusBadge tone="success" label={t('kiosk.onTheClock')} />
                )
              }
              hasChevron={false}
              onPress={() => handlePick(member.id)}
            />
          ))}
        </RowGroup>
      )}
    </View>
  );
}

function QueueNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { events } = useAppSelector(state => state.kiosk);
  const isSyncing = useAppSelector(state => state.sync.isSyncing);
  const hasProblem = useAppSelector(selectSyncProblem) !== null;
  if (!hasProblem && (isSyncing || events.length === 0)) {
    return null;
  }
  const text =
    events.length > 0 ? t('kiosk.waitingCount', { count: events.length }) : t('kiosk.offline');
  return <Notice tone="warning" icon="cloud-offline-outline" text={text} />;
}

function FirstSync(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return useAppSelector(selectSyncProblem) ? (
    <ListPlaceholder
      icon="cloud-offline-outline"
      title={t('kiosk.rosterFailed.title')}
      message={t('kiosk.rosterFailed.message')}
    >
      <ActionButton title={t('common.retry')} onPress={() => dispatch(syncRequested())} />
    </ListPlaceholder>
  ) : (
    <LoadingRows />
  );
}

export function KioskHome(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const roster = useAppSelector(state => state.kiosk.roster);
  return (
    <KioskFrame
      action={
        roster && (
          <IconAction
            icon="lock-closed-outline"
            variant="plain"
            color="muted"
            label={t('kiosk.exit.title')}
            onPress={() => navigate('KioskExit')}
          />
        )
      }
    >
      {roster && <QueueNotice />}
      {roster ? <NameList members={roster.members} /> : <FirstSync />}
    </KioskFrame>
  );
}

const styles = StyleSheet.create({
  // Fills a centered pane, so that the search field does not move as the matches change.
  searchableList: { flexGrow: 1 },
});
