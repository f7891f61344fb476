import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { PALETTE } from '../core/graphics/palette';
import { BroadcastNotices } from './broadcast/BroadcastNotices';
import { DeviceNotices } from './devices/DeviceNotices';
import { RecordingNotices } from './recording/RecordingNotices';

const SCREEN_OPTIONS = {
  headerShown: false,
  autoHideHomeIndicator: true,
  contentStyle: { backgroundColor: PALETTE.background },
};

export function RootLayout(): ReactNode {
  return (
    <>
      <Stack screenOptions={SCREEN_OPTIONS} />
      <RecordingNotices />
      <DeviceNotices />
      <BroadcastNotices />
    </>
  );
}
