import type { ReactNode } from 'react';

import { SegmentedControl } from '../components/SegmentedControl';
import { useSettings } from '../hooks/useSettings';
import { useServices } from '../servicesContext';
import { useCapture } from './useBroadcast';

export function VideoSourceControl(): ReactNode {
  const [settings, saveSettings] = useSettings(useServices().streamSettings);
  const hasUsbCamera = useCapture(({ usbDevices }) => usbDevices.hasCamera);
  return (
    <SegmentedControl
      label="Video source"
      options={{ back: 'Back camera', front: 'Front camera', ...(hasUsbCamera && { usb: 'USB camera' }) }}
      value={settings.videoSource === 'usb' && !hasUsbCamera ? 'back' : settings.videoSource}
      onChange={(videoSource) => saveSettings({ videoSource })}
    />
  );
}

export function ResolutionControl(): ReactNode {
  const [settings, saveSettings] = useSettings(useServices().streamSettings);
  return (
    <SegmentedControl
      label="Resolution"
      options={{ '480p': '480p', '720p': '720p', '1080p': '1080p' }}
      value={settings.resolution}
      onChange={(resolution) => saveSettings({ resolution })}
    />
  );
}

export function AudioSourceControl(): ReactNode {
  const [settings, saveSettings] = useSettings(useServices().streamSettings);
  return (
    <SegmentedControl
      label="Audio source"
      options={{ phone: 'Phone', camera: 'Camera' }}
      value={settings.audioSource}
      onChange={(audioSource) => saveSettings({ audioSource })}
    />
  );
}
