import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { formatCount } from '../../core/analysis/analysisText';
import { hasReference, listChangesSince, MAIN_TURN_COUNT, type Debrief } from '../../core/analysis/debrief';
import {
  describeFinding,
  describeHabit,
  describeHabitChange,
  describeLapGap,
  describeLapLosses,
  describeStrength,
  formatLoss,
  formatTurnName,
  joinPhrases,
} from '../../core/analysis/debriefText';
import type { Finding } from '../../core/analysis/findings';
import { computeCostMs, getMedianFinding, type Habit } from '../../core/analysis/habits';
import type { SessionAnalysis } from '../../core/analysis/sessionAnalysis';
import type { Turn } from '../../core/analysis/trackGrid';
import { getDeltaColor } from '../../core/graphics/palette';
import type { Session } from '../../core/recording/session';
import { formatSessionDate } from '../../core/season/sessionDays';
import { formatOptimalLap } from '../../core/timing/lapText';
import { runInSteps } from '../../core/runtime/computation';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Icon } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { Section } from '../components/Section';
import { useUnits } from '../hooks/useUnits';
import { useServices } from '../servicesContext';
import { useLoadedValue } from '../sessions/useLoadedValue';
import type { LapSelection } from './useLapSelection';

interface TurnRowProps {
  turn: Turn;
  /** Negative for a gain. */
  lossMs?: number;
  caption?: string;
  sentence: string;
  onPress: () => void;
}

function TurnRow({ turn, lossMs = 0, caption, sentence, onPress }: TurnRowProps): ReactNode {
  return (
    <ListRow onPress={onPress} style={styles.row}>
      <View style={styles.texts}>
        <View style={styles.title}>
          <AppText variant="value">{formatTurnName(turn)}</AppText>
          {lossMs !== 0 && (
            <AppText variant="value" color={getDeltaColor(lossMs)}>
              {`${lossMs > 0 ? '+' : '−'}${formatLoss(lossMs)}`}
            </AppText>
          )}
          {caption !== undefined && <AppText variant="caption">{caption}</AppText>}
        </View>
        <AppText>{sentence}</AppText>
      </View>
      <Icon name="chevron-right" color="secondaryText" />
    </ListRow>
  );
}

function HabitRow({ habit, onPress }: { habit: Habit; onPress: () => void }): ReactNode {
  const sentence = describeHabit(habit, useUnits().speedUnit);
  return (
    <TurnRow turn={habit.turn} lossMs={computeCostMs(habit)} caption="per lap" sentence={sentence} onPress={onPress} />
  );
}

function FindingRow({
  finding,
  ...rowProps
}: { finding: Finding } & Pick<TurnRowProps, 'caption' | 'onPress'>): ReactNode {
  const sentence = describeFinding(finding, useUnits().speedUnit);
  return <TurnRow {...rowProps} turn={finding.turn} lossMs={finding.lossMs} sentence={sentence} />;
}

/** The first row of a session's debrief, which it opens. */
export function FirstFinding({ sessionId, analysis }: { sessionId: string; analysis: SessionAnalysis }): ReactNode {
  const { habits, findingsByLap } = analysis.debrief;
  const openDebrief = (): void => router.navigate(`/sessions/${sessionId}/analysis`);
  if (habits.length > 0) return <HabitRow habit={habits[0]} onPress={openDebrief} />;
  const finding = [...findingsByLap].find(([{ lap }]) => lap === analysis.bestLap)?.[1].at(0);
  return finding && <FindingRow finding={finding} caption="on your best lap" onPress={openDebrief} />;
}

interface DebriefListProps {
  analysis: SessionAnalysis;
  debrief: Debrief;
  selection: LapSelection;
  previousSession: Session | null;
  onOpenTurn: (turn: Turn, finding?: Finding) => void;
}

function HabitSection({ analysis, debrief: { habits }, onOpenTurn }: DebriefListProps): ReactNode {
  const [maxCount, setMaxCount] = useState(MAIN_TURN_COUNT);
  return (
    <Section
      title="Habits"
      note={analysis.paceLaps.length < analysis.laps.length ? 'Laps within 7 % of your best' : undefined}
    >
      {habits.slice(0, maxCount).map((habit) => (
        <HabitRow
          key={habit.turn.order}
          habit={habit}
          onPress={() => onOpenTurn(habit.turn, getMedianFinding(habit))}
        />
      ))}
      {habits.length > maxCount && (
        <Button
          label={`Show ${formatCount(habits.length - maxCount, 'smaller habit')}`}
          onPress={() => setMaxCount(Infinity)}
        />
      )}
      {habits.length === 0 && (
        <AppText>
          {analysis.paceLaps.length < 2
            ? 'Habits need two laps within 7 % of your best.'
            : 'No turn cost you time lap after lap.'}
        </AppText>
      )}
    </Section>
  );
}

function StrengthSection({ debrief: { strengths }, onOpenTurn }: DebriefListProps): ReactNode {
  return (
    strengths.length > 0 && (
      <Section title="What went well">
        {strengths.map((strength) => (
          <TurnRow
            key={strength.kind}
            turn={strength.turn}
            sentence={describeStrength(strength)}
            onPress={() => onOpenTurn(strength.turn)}
          />
        ))}
      </Section>
    )
  );
}

function ChangeSection({ analysis, previousSession, onOpenTurn }: DebriefListProps): ReactNode {
  const { clock, sessionAnalyzer } = useServices();
  const { speedUnit } = useUnits();
  const previousId = previousSession?.id;
  const loadChanges = useMemo(
    () =>
      previousId === undefined
        ? null
        : async () => {
            const earlierLaps = await sessionAnalyzer.loadLaps(analysis.grid, [previousId], null);
            return runInSteps(listChangesSince(analysis, earlierLaps), clock);
          },
    [analysis, clock, previousId, sessionAnalyzer],
  );
  const { value: changes = [] } = useLoadedValue(loadChanges);
  if (previousSession === null || changes.length === 0) return null;
  return (
    <Section title="Since last session" note={formatSessionDate(previousSession, 'd MMM, HH:mm')}>
      {changes.map((change) => (
        <TurnRow
          key={change.habit.turn.order}
          turn={change.habit.turn}
          lossMs={change.changeMs}
          sentence={describeHabitChange(change, speedUnit)}
          onPress={() => onOpenTurn(change.habit.turn)}
        />
      ))}
    </Section>
  );
}

function LapSection({
  analysis,
  debrief,
  selection: { selected, choice, reference },
  onOpenTurn,
}: DebriefListProps): ReactNode {
  const { grid, bestLap, optimalLapMs } = analysis;
  const findings = debrief.findingsByLap.get(selected) ?? [];
  const unmeasuredTurns = grid.turns.filter(({ order }) => selected.passes[order].measures === null);
  const isAgainstOneLap = choice !== null && choice.lapIndex !== null;
  return (
    <Section title={`Lap ${selected.lap.index}${selected.lap === bestLap ? ', your best' : ''}`}>
      <View>
        <AppText variant="title" role="heading">
          {describeLapLosses(findings, hasReference(debrief, selected))}
        </AppText>
        {findings.length === 0 && <AppText>Choose another lap, or something faster to compare against.</AppText>}
        {isAgainstOneLap && reference !== null && (
          <AppText>{describeLapGap(selected.lap, reference.lap, findings)}</AppText>
        )}
        {findings.length > 0 && choice === null && selected.lap === bestLap && optimalLapMs !== null && (
          <AppText>That makes your optimal lap {formatOptimalLap(analysis)}.</AppText>
        )}
      </View>
      {findings.map((finding) => (
        <FindingRow
          key={finding.turn.order}
          finding={finding}
          caption={choice === null ? `against lap ${finding.referenceLap.lap.index}` : undefined}
          onPress={() => onOpenTurn(finding.turn, finding)}
        />
      ))}
      {unmeasuredTurns.length > 0 && (
        <AppText variant="caption" color="warning">
          Left out, because the GPS was missing, or you stood still or left the track:{' '}
          {joinPhrases(unmeasuredTurns.map(formatTurnName))}.
        </AppText>
      )}
    </Section>
  );
}

export function DebriefList(props: DebriefListProps): ReactNode {
  const { chosenLap } = props.selection;
  return (
    <ScrollView key={chosenLap?.lap.index}>
      <View style={styles.sections}>
        {chosenLap === null && (
          <>
            <HabitSection {...props} />
            <ChangeSection {...props} />
            <StrengthSection {...props} />
          </>
        )}
        <LapSection {...props} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create(({ space }) => ({
  sections: { gap: space.xl, paddingHorizontal: space.lg, paddingVertical: space.md },
  row: { gap: 0, paddingVertical: 0, borderBottomWidth: 0 },
  texts: { flex: 1, gap: 2 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.md },
}));
