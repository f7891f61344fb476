import { useCallback, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { trimToCircuit } from '../../core/exchange/circuitTrim';
import { getInsetRect, type Size } from '../../core/graphics/displayList';
import { buildGateMarker } from '../../core/graphics/gateMarker';
import { PALETTE } from '../../core/graphics/palette';
import { buildTrackOutline, fitMapProjection } from '../../core/graphics/trackMap';
import type { TelemetryLog } from '../../core/telemetry/telemetryLog';
import { DisplayListView } from '../components/DisplayListView';
import { EmptyState } from '../components/EmptyState';
import { useCircuit } from '../timing/useCircuit';
import type { SessionViewProps } from './sessionView';

/** Half the length of the gate's marker, which lies across the track. */
const MARGIN = 20;

/** Leaves out a trip to or from the circuit, which would shrink the circuit to a dot. */
export function TrackOutline({ session, laps, log }: SessionViewProps & { log: TelemetryLog }): ReactNode {
  const { fixes } = useMemo(() => trimToCircuit(log)?.log ?? log, [log]);
  const isTimedAtGate = laps.some(({ source }) => source === 'automatic');
  const gate = useCircuit(isTimedAtGate ? session.circuitId : null)?.gate;
  const buildOutline = useCallback(
    (size: Size) => {
      const projection = fitMapProjection(fixes, getInsetRect(size, MARGIN));
      const outline = buildTrackOutline(fixes, projection, { color: PALETTE.secondaryText, strokeWidth: 2.5 });
      return gate === undefined ? outline : [...outline, ...buildGateMarker(gate, projection)];
    },
    [fixes, gate],
  );
  if (fixes.timeMs.length === 0) return <EmptyState icon="gps-off" text="No GPS positions in this session." />;
  return (
    <DisplayListView
      accessible
      role="img"
      aria-label="Track outline"
      buildStaticLayer={buildOutline}
      style={styles.outline}
    />
  );
}

const styles = StyleSheet.create({ outline: { flex: 1 } });
