import { useCallback, useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';

import {
  buildComparisonChart,
  formatLaneValue,
  LANE_TEXTS,
  type ComparisonChart,
} from '../../../src/core/analysis/comparisonChart';
import { buildDebrief, hasReference } from '../../../src/core/analysis/debrief';
import {
  describeFinding,
  describeHabit,
  describeLapGap,
  describeLapLosses,
  describeStrength,
  formatLoss,
  formatTurnName,
} from '../../../src/core/analysis/debriefText';
import type { AnalyzedLap, Finding } from '../../../src/core/analysis/findings';
import { getMedianFinding } from '../../../src/core/analysis/habits';
import { compareLaps } from '../../../src/core/analysis/lapComparison';
import type { SessionAnalysis } from '../../../src/core/analysis/sessionAnalysis';
import type { Turn } from '../../../src/core/analysis/trackGrid';
import type { Size } from '../../../src/core/graphics/displayList';
import {
  buildChartCursor,
  buildDistanceChart,
  CHART_AXIS_HEIGHT,
  findChartIndex,
} from '../../../src/core/graphics/distanceChart';
import { clampValue } from '../../../src/core/runtime/clampValue';
import { runToCompletion } from '../../../src/core/runtime/computation';
import { getLapEndMs } from '../../../src/core/telemetry/lap';
import { SPEED_UNIT_LABELS } from '../../../src/core/telemetry/units';
import { getTelemetryMs, getVideoMs } from '../../align/timeMapping';
import { findIndexAtTime, getTimeAtIndexMs } from '../../compare/lapPair';
import { useGaugeSettings } from '../client';
import { formatLapOption } from '../controls';
import { Drawing } from '../Drawing';
import type { PlaybackProps } from '../player/player';
import type { Comparison } from './useComparison';

interface LapProps extends PlaybackProps {
  analysis: SessionAnalysis;
  selected: AnalyzedLap;
  seekToIndex: (index: number) => void;
}

/** The playhead is the cursor. */
function ChartCursor({
  chart,
  player,
  mapping,
  selected,
  seekToIndex,
}: LapProps & { chart: ComparisonChart }): ReactNode {
  const { speedUnit } = useGaugeSettings();
  const index = useStore(player.store, ({ timeMs }) =>
    mapping === null ? 0 : findIndexAtTime(selected, getTelemetryMs(mapping, timeMs)),
  );
  return (
    <>
      <div className="lanes" style={{ paddingTop: CHART_AXIS_HEIGHT }}>
        {chart.lanes.map((lane) => (
          <p key={lane.name} style={{ flex: lane.weight }}>
            <span className="secondary">
              {LANE_TEXTS[lane.name].label} {lane.name === 'speedKmh' && SPEED_UNIT_LABELS[speedUnit]}
            </span>
            <strong>{lane.selectedValues && formatLaneValue(lane, lane.selectedValues, index)}</strong>{' '}
            <strong className="reference">
              {lane.referenceValues && formatLaneValue(lane, lane.referenceValues, index)}
            </strong>
          </p>
        ))}
      </div>
      <Drawing
        label="Charts"
        buildDisplayList={(size) => buildChartCursor(chart, size, index)}
        onPoint={(x, _y, { width }) => seekToIndex(findChartIndex(chart.range, width, x))}
      />
    </>
  );
}

function Charts(props: LapProps & { reference: AnalyzedLap | null }): ReactNode {
  const {
    analysis: { grid },
    selected,
    reference,
  } = props;
  const { speedUnit } = useGaugeSettings();
  const chart = useMemo(
    () => buildComparisonChart(compareLaps(grid, selected, reference), speedUnit),
    [grid, selected, reference, speedUnit],
  );
  const buildChart = useCallback((size: Size) => buildDistanceChart(chart, size), [chart]);
  return (
    <div className="charts" style={{ height: 110 + 50 * chart.lanes.length }}>
      <Drawing buildDisplayList={buildChart} />
      <ChartCursor {...props} chart={chart} />
    </div>
  );
}

function Debrief({
  analysis,
  selected,
  chosenReference,
  onOpenTurn,
}: LapProps &
  Pick<Comparison, 'chosenReference'> & { onOpenTurn: (turn: Turn, finding?: Finding) => void }): ReactNode {
  const { speedUnit } = useGaugeSettings();
  const debrief = useMemo(
    () => (chosenReference === null ? analysis.debrief : runToCompletion(buildDebrief(analysis, [chosenReference]))),
    [analysis, chosenReference],
  );
  const { habits, strengths, findingsByLap } = debrief;
  const findings = findingsByLap.get(selected) ?? [];
  const renderEntry = (turn: Turn, text: string, finding?: Finding): ReactNode => (
    <button key={turn.order + text} className="entry" onClick={() => onOpenTurn(turn, finding)}>
      <span>
        <strong>{formatTurnName(turn)}</strong> · {text}
      </span>
    </button>
  );
  return (
    <section aria-label="Debrief" className="columns debrief">
      <div>
        <h3>
          Lap {selected.lap.index}: {describeLapLosses(findings, hasReference(debrief, selected))}
        </h3>
        <p className="secondary">
          {chosenReference === null
            ? 'Against your fastest pass through each turn in this session.'
            : chosenReference !== selected && describeLapGap(selected.lap, chosenReference.lap, findings)}
        </p>
        {findings.map((finding) =>
          renderEntry(finding.turn, `${formatLoss(finding.lossMs)}. ${describeFinding(finding, speedUnit)}`, finding),
        )}
      </div>
      <div>
        {habits.length > 0 && <h3>Habits</h3>}
        {habits.map((habit) => renderEntry(habit.turn, describeHabit(habit, speedUnit), getMedianFinding(habit)))}
        {strengths.length > 0 && <h3>What went well</h3>}
        {strengths.map((strength) => renderEntry(strength.turn, describeStrength(strength)))}
      </div>
    </section>
  );
}

/** The app's charts and debrief, for the lap that is playing. */
export function AnalysisSection({ comparison, ...view }: PlaybackProps & { comparison: Comparison }): ReactNode {
  const { analysis, selected, chosenReference, reference, otherLaps, shownPair } = comparison;
  const { player, mapping } = view;
  if (analysis === null || selected === null) return null;
  const options = [...analysis.laps, ...otherLaps];
  const renderOptions = (laps: AnalyzedLap[]): ReactNode =>
    laps.map((option) => (
      <option key={option.lap.index} value={options.indexOf(option)}>
        {formatLapOption(option.lap, option.log)}
      </option>
    ));
  function seekToIndex(index: number, analyzedLap = selected): void {
    if (mapping === null || analyzedLap === null) return;
    // A seek rounds down to a frame, and the playhead must stay in that turn and that lap.
    const frameMs = 1000 / player.frameRateHz;
    const [firstMs, lastMs] = [analyzedLap.lap.startMs + frameMs, getLapEndMs(analyzedLap.lap) - frameMs];
    player.seekTo(getVideoMs(mapping, clampValue(getTimeAtIndexMs(analyzedLap, index) + frameMs, firstMs, lastMs)));
  }
  function openTurn(turn: Turn, finding?: Finding): void {
    comparison.openFinding(finding);
    seekToIndex(turn.approachIndex, finding?.lap);
  }
  const props = { ...view, analysis, selected, seekToIndex };
  return (
    <>
      <div className="row wrapping">
        <h2>Lap {selected.lap.index}</h2>
        <label className="row secondary">
          Compare with
          <select
            className="reference"
            value={chosenReference === null ? -1 : options.indexOf(chosenReference)}
            onChange={(event) => comparison.setReference(options[Number(event.target.value)])}
          >
            <option value={-1}>
              This session{chosenReference === null && reference !== null && ` · lap ${reference.lap.index}`}
            </option>
            {renderOptions(analysis.laps)}
            {otherLaps.length > 0 && <optgroup label={comparison.otherName}>{renderOptions(otherLaps)}</optgroup>}
          </select>
        </label>
        {comparison.canShowPair && (
          <label className="option">
            <input
              type="checkbox"
              checked={shownPair !== null}
              onChange={(event) => comparison.setPairShown(event.target.checked)}
            />
            Side by side
          </label>
        )}
      </div>
      <Charts {...props} reference={reference === selected ? null : reference} />
      <Debrief {...props} chosenReference={chosenReference} onOpenTurn={openTurn} />
    </>
  );
}
