import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { DevHost } from '../browser/devHost';
import { Checkbox, PanelSection } from '../panel/controls';
import type { EncoderState } from './fakePublisher';
import { UPLINKS_BPS } from './streamConditions';

const FLAGS = [
  ['isNetworkLost', 'Network loss'],
  ['isKeyRefused', 'Refused key'],
  ['isUsbAttached', 'USB camera plugged in'],
  ['isUsbFrozen', 'USB picture frozen'],
  ['isCameraInUse', 'Another app has the camera'],
  ['isFileEncoderFailing', 'Video encoder failure'],
  ['isCameraGranted', 'Camera permission'],
  ['isMicrophoneGranted', 'Microphone permission'],
  ['isPhotoLibraryGranted', 'Photo library permission'],
] as const;

function describeEncoder({ settings, videoSource, audioSource, isMuted }: EncoderState): string {
  if (settings === null) return 'Encoder off';
  const video = `${settings.height}p at ${Math.round(settings.videoBitrateBps / 1000)} kbps`;
  return `Encoder ${video}; video ${videoSource ?? 'none'}; audio ${isMuted ? 'muted' : (audioSource ?? 'none')}`;
}

export function BroadcastPanel({ host }: { host: DevHost }): ReactNode {
  const { conditions, publisher } = host.simulator.broadcast;
  const values = useStore(conditions);
  return (
    <PanelSection title="Camera and stream">
      <Checkbox
        label="Weak connection"
        isChecked={values.uplinkBps === UPLINKS_BPS.weak}
        onChange={(isChecked) => conditions.setState({ uplinkBps: UPLINKS_BPS[isChecked ? 'weak' : 'good'] })}
      />
      {FLAGS.map(([flag, label]) => (
        <Checkbox
          key={flag}
          label={label}
          isChecked={values[flag]}
          onChange={(isChecked) => conditions.setState({ [flag]: isChecked })}
        />
      ))}
      <p>{useStore(publisher.encoder, describeEncoder)}</p>
    </PanelSection>
  );
}
