import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from './AppText';
import { Button } from './Button';
import { useServices } from '../servicesContext';

const SECOND_TAP_TIMEOUT_MS = 3000;
/** At a new track, no lap runs until the first loop is complete, so a recording this long also counts as a ride. */
const MIN_RIDE_DURATION_MS = 90_000;

interface SecondTapRequest {
  prompt: string;
  label: string;
  onConfirm: () => unknown;
}

export interface SecondTap {
  requestSecondTap: (request: SecondTapRequest) => void;
  /** Requests a second tap during a ride at speed, and otherwise confirms immediately. */
  confirmWhileRiding: (request: SecondTapRequest) => void;
  /** Null without a request. The caller renders it away from the first tap. */
  control: ReactNode;
}

/** A confirmation that blocks nothing and expires. */
export function useSecondTap(): SecondTap {
  const { clock, recorder, lapTimer, atSpeedStore } = useServices();
  const [request, setRequest] = useState<SecondTapRequest | null>(null);
  useEffect(
    () => (request === null ? undefined : clock.setTimer(() => setRequest(null), SECOND_TAP_TIMEOUT_MS)),
    [request, clock],
  );
  function confirmRequest(): void {
    setRequest(null);
    request?.onConfirm();
  }
  return {
    requestSecondTap: setRequest,
    confirmWhileRiding(newRequest) {
      const recordedMs = clock.getMonotonicMs() - (recorder.store.getState().recording?.originMs ?? Infinity);
      const isInRide = lapTimer.store.getState().runningLap !== null || recordedMs >= MIN_RIDE_DURATION_MS;
      if (isInRide && atSpeedStore.getState()) setRequest(newRequest);
      else newRequest.onConfirm();
    },
    control: request && (
      <View style={styles.row}>
        <AppText role="alert" variant="strong" allowFontScaling={false} style={styles.prompt}>
          {request.prompt}
        </AppText>
        <Button
          variant="filled"
          color="recording"
          label={request.label}
          onPress={confirmRequest}
          style={styles.button}
        />
      </View>
    ),
  };
}

const styles = StyleSheet.create(({ space }) => ({
  row: { width: '100%', flexDirection: 'row', gap: space.sm },
  prompt: { flex: 1, alignSelf: 'center', textAlign: 'right' },
  button: { minWidth: '40%' },
}));
