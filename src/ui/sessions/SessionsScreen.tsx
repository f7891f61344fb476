import { LegendList } from '@legendapp/list/react-native';
import { router } from 'expo-router';
import { useCallback, useDeferredValue, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { isFilterActive, listSessionItems, type SessionFilter } from '../../core/season/sessionList';
import { BackupNotice } from '../backup/BackupControls';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { ImportButton } from '../exchange/ImportButton';
import { useSessionQuery } from '../hooks/useSessionQuery';
import { SelectionActions } from './SelectionActions';
import { SessionFilters } from './SessionFilters';
import { DayRow, SessionRow } from './SessionRows';

const PAGE_SIZE = 20;
/** LegendList sizes its pool of rows from the estimate, so a low one leaves capacity for a new session. */
const MIN_ROW_HEIGHT = 48;
const LIST_STYLE = { flex: 1 };
/** On the web, LegendList would pass these to a DOM element. */
const KEYBOARD_PROPS = Platform.select({
  native: { keyboardShouldPersistTaps: 'handled', keyboardDismissMode: 'on-drag' } as const,
});
const EMPTY_FILTER: SessionFilter = { searchText: '' };

export function SessionsScreen(): ReactNode {
  const [minCount, setMinCount] = useState(PAGE_SIZE);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const appliedFilter = useDeferredValue(filter);
  const items = useSessionQuery(
    useCallback(
      ({ sessions, tracks, vehicles }) =>
        listSessionItems({ sessions, tracks, vehicles: vehicles.store.getState().vehicles }, appliedFilter, minCount),
      [appliedFilter, minCount],
    ),
  );
  const isLibraryEmpty = items.length === 0 && !isFilterActive(appliedFilter);
  const selectedSessions = items.flatMap((item) =>
    item.kind === 'session' && selectedIds?.has(item.key) ? item.session : [],
  );

  /** Null outside the selection mode. */
  function getCheckbox(ids: string[]): { isChecked: boolean; onToggle: () => void } | null {
    if (selectedIds === null) return null;
    const isChecked = ids.every((id) => selectedIds.has(id));
    return {
      isChecked,
      onToggle: () =>
        setSelectedIds(
          new Set(isChecked ? [...selectedIds].filter((id) => !ids.includes(id)) : [...selectedIds, ...ids]),
        ),
    };
  }

  const headerAction = selectedIds ? (
    <Button label="Done" onPress={() => setSelectedIds(null)} />
  ) : (
    <>
      <Button variant="icon" icon="sports-score" label="Tracks" onPress={() => router.navigate('/tracks')} />
      <ImportButton />
    </>
  );
  return (
    <Screen
      title={selectedIds ? `${selectedSessions.length} selected` : 'Sessions'}
      headerAction={headerAction}
      isScrollable={false}
    >
      {!isLibraryEmpty && (
        <SessionFilters filter={filter} onChange={setFilter}>
          {!selectedIds && (
            <Button variant="icon" icon="checklist" label="Select" onPress={() => setSelectedIds(new Set())} />
          )}
        </SessionFilters>
      )}
      {isLibraryEmpty && <EmptyState icon="sports-score" text="No sessions yet — press REC on the Console." />}
      {!isLibraryEmpty && items.length === 0 && (
        <EmptyState icon="search-off" text="No session matches.">
          <Button label="Show all sessions" onPress={() => setFilter(EMPTY_FILTER)} />
        </EmptyState>
      )}
      {items.length > 0 && (
        <LegendList
          data={items}
          extraData={selectedIds}
          keyExtractor={({ key }) => key}
          getItemType={({ kind }) => kind}
          renderItem={({ item }) =>
            item.kind === 'day' ? (
              <DayRow
                track={item.track}
                sessions={item.sessions}
                checkbox={getCheckbox(item.sessions.map(({ id }) => id))}
              />
            ) : (
              <SessionRow session={item.session} title={item.title} checkbox={getCheckbox([item.key])} />
            )
          }
          estimatedItemSize={MIN_ROW_HEIGHT}
          recycleItems
          ListHeaderComponent={selectedIds ? null : <BackupNotice />}
          {...KEYBOARD_PROPS}
          onEndReached={() => setMinCount(Math.max(minCount, items.length))}
          style={LIST_STYLE}
        />
      )}
      {selectedIds && <SelectionActions sessions={selectedSessions} onDeleted={() => setSelectedIds(null)} />}
    </Screen>
  );
}
