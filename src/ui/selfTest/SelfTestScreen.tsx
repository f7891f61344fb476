import { useEffect, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import type { Check } from '../../core/selfTest/check';
import { formatResult } from '../../core/selfTest/selfTest';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { Icon } from '../components/Icon';
import { Screen, ScreenContent } from '../components/Screen';
import { Section } from '../components/Section';
import { useIsRecording } from '../hooks/useIsRecording';
import { useRunAction } from '../hooks/useRunAction';
import { useServices } from '../servicesContext';

const STATUS_ICONS = { passed: 'check', failed: 'warning', skipped: 'remove' } as const;

function CheckRow({ check, canRun }: { check: Check; canRun: boolean }): ReactNode {
  const { selfTest } = useServices();
  const result = useStore(selfTest.store, ({ results }) => results[check.id]);
  const isFailed = result?.status === 'failed';
  const color = isFailed ? 'warning' : result?.status === 'passed' ? 'text' : 'secondaryText';
  const isOffered =
    result === undefined
      ? check.optionalHint !== undefined
      : result.status !== 'passed' || check.optionalHint !== undefined;
  return (
    <View role="listitem" aria-label={check.title} style={styles.row}>
      <Icon name={STATUS_ICONS[result?.status ?? 'skipped']} color={color} size={24} />
      <View style={styles.texts}>
        <AppText variant="strong">{check.title}</AppText>
        <AppText variant="caption" color={isFailed ? 'warning' : undefined}>
          {result === undefined && check.optionalHint !== undefined ? check.optionalHint : formatResult(result)}
        </AppText>
        {isFailed && <AppText>{result.advice}</AppText>}
      </View>
      {canRun && isOffered && <Button label="Check" onPress={() => void selfTest.runChecks([check])} />}
    </View>
  );
}

function Prompt(): ReactNode {
  const running = useStore(useServices().selfTest.store, (state) => state.running);
  if (running === null) return null;
  // The key gives each check its own buttons, so that a double tap does not also answer the next one.
  return (
    <Section key={running.check.id} title={running.check.title}>
      <AppText variant="value" role="status" aria-live="polite" style={styles.instruction}>
        {running.instruction}
      </AppText>
      <ButtonRow>
        {running.answers.map(({ label, selectAnswer }, index) => (
          <Button key={label} label={label} variant={index === 0 ? 'filled' : 'outlined'} onPress={selectAnswer} />
        ))}
        <Button label="Skip" onPress={running.skipCheck} />
      </ButtonRow>
    </Section>
  );
}

function describeOutcome(failedCount: number, uncheckedCount: number): string {
  if (failedCount > 0) return failedCount === 1 ? '1 check failed.' : `${failedCount} checks failed.`;
  return uncheckedCount > 0 ? 'The check is not complete.' : 'This phone is ready.';
}

function Summary({ isRecording }: { isRecording: boolean }): ReactNode {
  const { selfTest, phoneGps } = useServices();
  const results = useStore(selfTest.store, (state) => state.results);
  const runAction = useRunAction();
  const hasResults = selfTest.checks.some(({ id }) => results[id] !== undefined);
  const failedCount = selfTest.checks.filter(({ id }) => results[id]?.status === 'failed').length;
  const uncheckedCount = selfTest.checks.filter(
    ({ id, optionalHint }) => optionalHint === undefined && results[id]?.status !== 'passed',
  ).length;
  return (
    <View style={styles.summary}>
      {hasResults ? (
        <AppText variant="value" role="status" color={failedCount > 0 ? 'warning' : 'text'}>
          {describeOutcome(failedCount, uncheckedCount)}
        </AppText>
      ) : (
        <AppText>
          Find out before a track day whether this phone can time and record it. It takes about a minute. Go outside,
          and turn up the volume.
        </AppText>
      )}
      {isRecording && <AppText color="warning">Stop the recording first.</AppText>}
      <ButtonRow>
        <Button
          label={hasResults ? 'Check all again' : 'Start the check'}
          variant={hasResults ? 'outlined' : 'filled'}
          isDisabled={isRecording}
          onPress={() => void selfTest.runChecks()}
        />
        {hasResults && (
          <Button
            icon="share"
            label="Share report"
            onPress={() => runAction(selfTest.shareReport, 'Could not share the report.')}
          />
        )}
        {failedCount > 0 && <Button label="Open the phone’s settings" onPress={phoneGps.openSystemSettings} />}
      </ButtonRow>
    </View>
  );
}

export function SelfTestScreen(): ReactNode {
  const { selfTest } = useServices();
  const isRunning = useStore(selfTest.store, ({ running }) => running !== null);
  const results = useStore(selfTest.store, (state) => state.results);
  const isRecording = useIsRecording();
  // On unmount, not on losing visibility: one check runs with the screen locked.
  useEffect(() => selfTest.cancelRun, [selfTest]);
  const getGroupTitle = ({ id, optionalHint }: Check): string =>
    results[id]?.status === 'failed' ? 'To fix' : optionalHint === undefined ? 'Checks' : 'If you need them';
  return (
    <Screen title="Check this phone" isScrollable={false}>
      {/* The key scrolls to the instruction when a run starts, and to the summary when it ends. */}
      <ScrollView key={String(isRunning)}>
        <ScreenContent>
          {isRunning ? <Prompt /> : <Summary isRecording={isRecording} />}
          {['To fix', 'Checks', 'If you need them'].map((title) => {
            const checks = selfTest.checks.filter((check) => getGroupTitle(check) === title);
            return (
              checks.length > 0 && (
                <Section key={title} title={title}>
                  {checks.map((check) => (
                    <CheckRow key={check.id} check={check} canRun={!isRunning && !isRecording} />
                  ))}
                </Section>
              )
            );
          })}
        </ScreenContent>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create(({ space }) => ({
  summary: { gap: space.md },
  // Three lines, so that the buttons keep their position from one instruction to the next.
  instruction: { minHeight: 96 },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  texts: { flex: 1 },
}));
