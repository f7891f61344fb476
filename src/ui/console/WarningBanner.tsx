import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import type { ReadinessProblem } from '../../core/timing/live/readiness';
import { AppText } from '../components/AppText';
import { useDialogQueue } from '../components/Dialog';
import { useIsLapRunning } from '../hooks/useRidingState';
import { PROBLEM_LINES } from '../timing/ReadinessList';
import { useReadinessProblems } from '../timing/useReadinessProblems';

/** The instruments show the other problems themselves. */
const LAP_WARNINGS = ['lowBattery', 'lowStorage', 'noStorage'] satisfies ReadinessProblem[];

/** What would otherwise be a dialog or a line of the readiness list, neither of which shows during a lap. */
export function WarningBanner(): ReactNode {
  const { deferredDialog } = useDialogQueue();
  const problems = useReadinessProblems();
  const isLapRunning = useIsLapRunning();
  const texts = LAP_WARNINGS.filter((problem) => isLapRunning && problems.includes(problem)).map(
    (problem) => PROBLEM_LINES[problem].text,
  );
  if (deferredDialog !== undefined) texts.unshift(deferredDialog.title);
  if (texts.length === 0) return null;
  return (
    <AppText role="alert" variant="strong" color="background" allowFontScaling={false} style={styles.banner}>
      {texts.join(' · ')}
    </AppText>
  );
}

const styles = StyleSheet.create(({ colors }) => ({
  banner: { textAlign: 'center', backgroundColor: colors.warning },
}));
