import { LegendList } from '@legendapp/list/react-native';
import { router } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Session } from '../../core/recording/session';
import { AppText } from '../components/AppText';
import { EmptyState } from '../components/EmptyState';
import { Icon } from '../components/Icon';
import { Screen } from '../components/Screen';
import { Touchable } from '../components/Touchable';
import { ImportButton } from '../exchange/ImportButton';
import { useSessionQuery } from '../hooks/useSessionQuery';
import { SessionSummary } from './SessionSummary';

const PAGE_SIZE = 20;
/** LegendList sizes its pool of rows from the estimate, so a low one leaves room for a new session. */
const MIN_ROW_HEIGHT = 68;
const LIST_STYLE = { flex: 1 };

function SessionRow({ session }: { session: Session }): ReactNode {
  return (
    <Touchable role="link" onPress={() => router.navigate(`/sessions/${session.id}`)} style={styles.row}>
      <View style={styles.nameRow}>
        <AppText variant="strong" numberOfLines={1} style={styles.name}>
          {session.name}
        </AppText>
        <Icon name="chevron-right" color="secondaryText" />
      </View>
      <SessionSummary session={session} />
    </Touchable>
  );
}

export function SessionsScreen(): ReactNode {
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const listedSessions = useSessionQuery(useCallback(({ sessions }) => sessions.listSessions(maxCount), [maxCount]));
  return (
    <Screen title="Sessions" headerAction={<ImportButton />} isScrollable={false}>
      {listedSessions.length === 0 ? (
        <EmptyState icon="sports-score" text="No sessions yet — press REC on the Console." />
      ) : (
        <LegendList
          data={listedSessions}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <SessionRow session={item} />}
          estimatedItemSize={MIN_ROW_HEIGHT}
          recycleItems
          onEndReached={() => setMaxCount(Math.max(maxCount, listedSessions.length * 2))}
          style={LIST_STYLE}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create(({ colors, space, maxContentWidth }) => ({
  row: {
    width: '100%',
    maxWidth: maxContentWidth,
    marginHorizontal: 'auto',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  nameRow: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1, fontSize: 21 },
}));
