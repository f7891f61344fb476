import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { useServices } from '../servicesContext';

const SECOND_TAP_TIMEOUT_MS = 3000;

interface SecondTapRequest {
  prompt: string;
  label: string;
  onConfirm: () => unknown;
}

export type RequestSecondTap = (request: SecondTapRequest) => void;

/** A confirmation that blocks nothing and expires. The caller renders the control away from the first tap. */
export function useSecondTap(): { requestSecondTap: RequestSecondTap; secondTapControl: ReactNode } {
  const { clock } = useServices();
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
    secondTapControl: request && (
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
  button: { minWidth: '44%' },
}));
