import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { PALETTE } from '../core/graphics/palette';
import { BroadcastNotices } from './broadcast/BroadcastNotices';
import { DialogHost } from './components/DialogHost';
import { DeviceNotices } from './devices/DeviceNotices';
import { RecordingNotices } from './recording/RecordingNotices';

const SCREEN_OPTIONS = {
  headerShown: false,
  autoHideHomeIndicator: true,
  // From iOS 26 a drag anywhere goes back by default, which would take over the charts' cursor.
  fullScreenGestureEnabled: false,
  contentStyle: { backgroundColor: PALETTE.background },
};

export function RootLayout(): ReactNode {
  return (
    <>
      <DialogHost>
        <Stack screenOptions={SCREEN_OPTIONS} />
      </DialogHost>
      <RecordingNotices />
      <DeviceNotices />
      <BroadcastNotices />
    </>
  );
}
