import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { rotatePhoneFrame } from '../browser/desktopPage';
import type { DevHost } from '../browser/devHost';
import { Checkbox, PanelSection, Select } from '../panel/controls';
import type { MotionState } from './fakeMotion';

const MOUNT_OPTIONS = { flat: 'Flat', upright: 'Upright', landscape: 'Landscape' };
const FAULT_OPTIONS = {
  none: 'None',
  slow: 'Only 5 Hz',
  gaps: 'Gaps',
  invertedAccel: 'Inverted accelerometer',
  invertedGyro: 'Inverted gyroscope',
};
const MAX_TILT_DEG = 90;
const TILT_PRESETS_DEG = [-30, 0, 3, 30];

function formatTilt(tiltDeg: number): string {
  return tiltDeg === 0 ? 'Level' : `${Math.abs(tiltDeg)}° ${tiltDeg < 0 ? 'left' : 'right'}`;
}

export function LeanPanel({ host }: { host: DevHost }): ReactNode {
  const { motion, phone, player } = host.simulator;
  const state = useStore(motion.store);
  const isRiding = useStore(player.store, (playerState) => playerState.isRiding);
  const { setState } = motion.store;

  function remountPhone(mount: MotionState['mount']): void {
    const { screenRotationDeg } = phone.store.getState();
    setState({ mount, hasSlipped: false });
    if (phone.store.getState().screenRotationDeg !== screenRotationDeg) rotatePhoneFrame();
  }

  return (
    <PanelSection title="Lean">
      <label>
        Tilt: {isRiding ? 'park the bike first' : formatTilt(state.tiltDeg)}
        <input
          type="range"
          aria-label="Tilt"
          min={-MAX_TILT_DEG}
          max={MAX_TILT_DEG}
          value={state.tiltDeg}
          disabled={isRiding}
          onChange={({ target }) => setState({ tiltDeg: target.valueAsNumber })}
          style={{ width: 200 }}
        />
      </label>
      {TILT_PRESETS_DEG.map((tiltDeg) => (
        <button key={tiltDeg} disabled={isRiding} onClick={() => setState({ tiltDeg })}>
          {formatTilt(tiltDeg)}
        </button>
      ))}
      <Select label="Mount" options={MOUNT_OPTIONS} value={state.mount} onChange={remountPhone} />
      <Checkbox
        label="Phone slipped"
        isChecked={state.hasSlipped}
        onChange={(hasSlipped) => setState({ hasSlipped })}
      />
      <Checkbox label="Shake the phone" isChecked={state.isShaking} onChange={(isShaking) => setState({ isShaking })} />
      <Checkbox
        label="Engine vibration"
        isChecked={state.isEngineIdling}
        onChange={(isEngineIdling) => setState({ isEngineIdling })}
      />
      <Checkbox
        label="No motion data"
        isChecked={!state.hasSensorData}
        onChange={(isChecked) => setState({ hasSensorData: !isChecked })}
      />
      <Checkbox
        label="Rattling bracket"
        isChecked={state.isMountLoose}
        onChange={(isMountLoose) => setState({ isMountLoose })}
      />
      <Select
        label="Sensor fault"
        options={FAULT_OPTIONS}
        value={state.sensorFault}
        onChange={(sensorFault) => setState({ sensorFault })}
      />
    </PanelSection>
  );
}
