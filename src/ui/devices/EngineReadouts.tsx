import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';

import type { Size } from '../../core/graphics/displayList';
import { buildRpmBar, countRpmSegments } from '../../core/graphics/rpmBar';
import type { ObdChannel } from '../../core/obd/pids';
import { ABSENT_TEXT } from '../../core/telemetry/formatting';
import { selectActiveVehicle } from '../../core/vehicles/vehicles';
import { AppText } from '../components/AppText';
import { DisplayListView } from '../components/DisplayListView';
import { DIGIT_WIDTH_EM } from '../components/FittedText';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { useLiveSample } from '../hooks/useLiveStore';
import { useUnits } from '../hooks/useUnits';
import { useServices } from '../servicesContext';
import { formatChannelValue, getChannelUnitLabel, OBD_CHANNEL_LABELS } from './readingText';

/** The three readouts with their labels, in em of the numbers' font. */
const ROW_WIDTH_EM = 13;
const ROW_HEIGHT_FRACTION = 0.6;
const LABEL_SIZE_EM = 0.56;

function RpmBar(): ReactNode {
  const { maxRpm, redlineRpm } = useStore(useServices().vehicles.store, selectActiveVehicle);
  const litSegmentCount = useLiveSample(({ values }) => countRpmSegments(values.rpm ?? 0));
  const isAtRedline = useLiveSample(({ values }) => (values.rpm ?? 0) >= redlineRpm);
  const buildBar = useCallback(
    (size: Size) => buildRpmBar(size, { maxRpm, redlineRpm, litSegmentCount, isAtRedline }),
    [maxRpm, redlineRpm, litSegmentCount, isAtRedline],
  );
  return <DisplayListView aria-hidden buildDynamicLayer={buildBar} style={styles.fill} />;
}

interface ReadoutProps {
  channel: ObdChannel;
  /** Space is reserved for this many, so that nothing moves when the value changes. */
  digitCount: number;
  fontSize: number;
}

function Readout({ channel, digitCount, fontSize }: ReadoutProps): ReactNode {
  const units = useUnits();
  const text = useLiveSample(({ values }) => formatChannelValue(channel, values[channel], units));
  const label = OBD_CHANNEL_LABELS[channel];
  const unitLabel = getChannelUnitLabel(channel, units);
  return (
    <View accessible role="group" aria-label={label} aria-valuetext={`${text} ${unitLabel}`} style={styles.readout}>
      {channel !== 'rpm' && (
        <AppText variant="label" allowFontScaling={false} style={styles.label(fontSize)}>
          {label}
        </AppText>
      )}
      <AppText
        variant="value"
        color={text === ABSENT_TEXT ? 'secondaryText' : 'text'}
        allowFontScaling={false}
        style={styles.number(fontSize, digitCount)}
      >
        {text}
      </AppText>
      <AppText variant="label" allowFontScaling={false} style={styles.label(fontSize)}>
        {unitLabel}
      </AppText>
    </View>
  );
}

export function EngineReadouts(): ReactNode {
  const [size, onLayout] = useLayoutSize();
  const fontSize =
    size === null ? 20 : Math.floor(Math.min(size.height * ROW_HEIGHT_FRACTION, size.width / ROW_WIDTH_EM));
  return (
    <View onLayout={onLayout} style={styles.strip}>
      <RpmBar />
      <View style={styles.row}>
        <Readout channel="rpm" digitCount={5} fontSize={fontSize} />
        <Readout channel="throttlePct" digitCount={3} fontSize={fontSize} />
        <Readout channel="coolantC" digitCount={3} fontSize={fontSize} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1, gap: 2 },
  fill: { flex: 1 },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  readout: { flexDirection: 'row', alignItems: 'baseline', gap: 2 },
  label: (fontSize: number) => ({ fontSize: Math.round(fontSize * LABEL_SIZE_EM), letterSpacing: 0 }),
  number: (fontSize: number, digitCount: number) => ({
    minWidth: fontSize * digitCount * DIGIT_WIDTH_EM,
    fontSize,
    lineHeight: Math.round(fontSize * 1.1),
    textAlign: 'right',
  }),
});
