import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { PALETTE } from '../core/graphics/palette';
import { BroadcastNotices } from './broadcast/BroadcastNotices';
import { DialogHost } from './components/DialogHost';
import { DeviceNotices } from './devices/DeviceNotices';
import { ImportQueue } from './exchange/ImportQueue';
import { useReturnToConsole } from './hooks/useReturnToConsole';
import { RecordingNotices } from './recording/RecordingNotices';
import { TrackOfferDialog } from './tracks/TrackOfferDialog';

const SCREEN_OPTIONS = {
  headerShown: false,
  autoHideHomeIndicator: true,
  // From iOS 26 a drag anywhere goes back by default, which would intercept drags of the charts' cursor.
  fullScreenGestureEnabled: false,
  contentStyle: { backgroundColor: PALETTE.background },
};

export function RootLayout(): ReactNode {
  return (
    <GestureHandlerRootView {...useReturnToConsole()}>
      <DialogHost>
        <Stack screenOptions={SCREEN_OPTIONS} />
      </DialogHost>
      <RecordingNotices />
      <DeviceNotices />
      <ImportQueue />
      <TrackOfferDialog />
      <BroadcastNotices />
    </GestureHandlerRootView>
  );
}
