import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Debrief, Finding } from '../../core/analysis/debrief';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { useUnits } from '../hooks/useUnits';
import { joinPhrases } from './analysisText';
import { describeDifferences, formatTotalLoss } from './debriefText';
import { TableNote } from './Table';

function Headline({ debrief: { findings, hasOtherLaps } }: { debrief: Debrief }): ReactNode {
  if (findings.length > 0) {
    return (
      <AppText variant="title" role="heading" style={styles.headline}>
        {formatTotalLoss(findings)} to find in {findings.length === 1 ? '1 turn' : `${findings.length} turns`}
      </AppText>
    );
  }
  return (
    <View style={styles.paragraph}>
      <AppText variant="title" role="heading">
        {hasOtherLaps ? 'No measurable loss' : 'One lap is not enough'}
      </AppText>
      <AppText>
        {hasOtherLaps
          ? 'Through every turn, this lap is your best of the session or within the GPS noise of it. Choose another lap, or compare it with another session.'
          : 'The debrief needs a second whole lap in the same session. Open Compare to set this lap against another session.'}
      </AppText>
    </View>
  );
}

function FindingRow({ finding, onPress }: { finding: Finding; onPress: () => void }): ReactNode {
  const sentence = describeDifferences(finding.differences, useUnits().speedUnit);
  const [turnName, lossText] = [`Turn ${finding.corner.number}`, formatTotalLoss([finding])];
  return (
    <ListRow aria-label={`${turnName}: ${lossText}. ${sentence}`} onPress={onPress} style={styles.finding}>
      <View style={styles.texts}>
        <View style={styles.findingTitle}>
          <AppText variant="value">{turnName}</AppText>
          <AppText variant="value" color="slower">
            +{lossText}
          </AppText>
          <AppText variant="caption">against lap {finding.bestLap.lap.index}</AppText>
        </View>
        <AppText>{sentence}</AppText>
      </View>
      <Icon name="chevron-right" color="secondaryText" />
    </ListRow>
  );
}

interface DebriefListProps {
  debrief: Debrief;
  onOpenFinding: (finding: Finding) => void;
}

export function DebriefList({ debrief, onOpenFinding }: DebriefListProps): ReactNode {
  const unmeasuredNames = debrief.unmeasuredCorners.map(({ number }) => `Turn ${number}`);
  return (
    <ScrollView>
      <Headline debrief={debrief} />
      {debrief.findings.map((finding) => (
        <FindingRow key={finding.corner.number} finding={finding} onPress={() => onOpenFinding(finding)} />
      ))}
      {debrief.findings.length > 0 && (
        <TableNote>
          Each turn is measured against your best time through it in this session. Tap one to see both laps.
        </TableNote>
      )}
      {unmeasuredNames.length > 0 && (
        <AppText variant="caption" color="warning" style={styles.paragraph}>
          Left out, because the GPS was missing or off the track: {joinPhrases(unmeasuredNames)}.
        </AppText>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create(({ space }) => ({
  headline: { paddingHorizontal: space.lg, paddingTop: space.md },
  paragraph: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md },
  finding: { paddingVertical: space.md, paddingLeft: space.lg, paddingRight: space.sm },
  texts: { flex: 1, gap: 2 },
  findingTitle: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.md },
}));
