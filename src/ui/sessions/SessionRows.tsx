import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Session } from '../../core/recording/session';
import { formatSessionDate } from '../../core/season/sessionDays';
import type { Track } from '../../core/timing/tracks/track';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { BestLapText, describeSession, SessionBadges } from './SessionSummary';
import { TrackThumbnail } from './TrackOutline';

interface CheckboxProps {
  /** With one, a press selects the row instead of opening it. */
  checkbox: { isChecked: boolean; onToggle: () => void } | null;
}

interface SelectableRowProps extends CheckboxProps {
  href: Href | null;
  isHeading?: boolean;
  children: ReactNode;
}

function SelectableRow({ checkbox, href, isHeading = false, children }: SelectableRowProps): ReactNode {
  if (checkbox === null && href === null) return <View style={styles.row(isHeading)}>{children}</View>;
  return (
    <Touchable
      role={checkbox ? 'checkbox' : 'link'}
      aria-checked={checkbox?.isChecked}
      onPress={checkbox?.onToggle ?? (() => href && router.navigate(href))}
      style={styles.row(isHeading)}
    >
      {children}
      {checkbox ? (
        <Icon name={checkbox.isChecked ? 'check-box' : 'check-box-outline-blank'} />
      ) : (
        <Icon name="chevron-right" color="secondaryText" />
      )}
    </Touchable>
  );
}

/** Opens the track's history. */
export function DayRow({
  track,
  sessions,
  checkbox,
}: CheckboxProps & { track: Track | null; sessions: Session[] }): ReactNode {
  return (
    <SelectableRow
      isHeading
      checkbox={checkbox}
      href={track && `/tracks/${track.id}?vehicleId=${sessions.find(({ vehicleId }) => vehicleId)?.vehicleId ?? ''}`}
    >
      {track && <TrackThumbnail track={track} />}
      <View style={styles.texts}>
        <AppText variant="title" numberOfLines={1} style={styles.date}>
          {formatSessionDate(sessions[0], 'EEE d MMM yyyy')}
        </AppText>
        {track && (
          <AppText variant="caption" numberOfLines={1}>
            {track.name}
          </AppText>
        )}
      </View>
    </SelectableRow>
  );
}

export function SessionRow({
  session,
  title,
  checkbox,
}: CheckboxProps & { session: Session; title: string }): ReactNode {
  return (
    <SelectableRow checkbox={checkbox} href={`/sessions/${session.id}`}>
      <View style={styles.texts}>
        <AppText variant="strong" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption">{describeSession(session)}</AppText>
        <SessionBadges session={session} />
      </View>
      <View role="group" aria-label="Best lap" style={styles.best}>
        <AppText variant="label">Best</AppText>
        <BestLapText sessionId={session.id} fontSize={22} />
      </View>
    </SelectableRow>
  );
}

const styles = StyleSheet.create(({ colors, space, maxContentWidth, minTouchSize }) => ({
  row: (isHeading: boolean) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    width: '100%',
    maxWidth: maxContentWidth,
    minHeight: minTouchSize,
    marginHorizontal: 'auto',
    paddingVertical: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.rule,
    backgroundColor: isHeading ? colors.surface : colors.background,
  }),
  texts: { flex: 1, gap: 2 },
  date: { fontSize: 22 },
  best: { alignItems: 'flex-end' },
}));
