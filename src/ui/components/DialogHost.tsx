import { useEffect, useState, type ReactNode } from 'react';
import { BackHandler, KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppearanceTimeContext } from '../hooks/useGuardedPress';
import { useHasSpaceForFooter } from '../hooks/useHasSpaceForFooter';
import { useSafeAreaPadding } from '../hooks/useSafeAreaPadding';
import { useServices } from '../servicesContext';
import { AppText } from './AppText';
import { useDialogQueue, type DialogProps } from './Dialog';

function useAndroidBackButton(onPress: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [onPress]);
}

function DialogPanel({ title, isNotice = false, onDismiss, buttons, children }: DialogProps): ReactNode {
  const [appearedAtMs] = useState(useServices().clock.getMonotonicMs);
  const hasSpaceForFooter = useHasSpaceForFooter();
  const safeAreaPadding = useSafeAreaPadding();
  useAndroidBackButton(onDismiss);
  const footer = <View style={styles.footer}>{buttons}</View>;
  return (
    <AppearanceTimeContext value={isNotice ? appearedAtMs : -Infinity}>
      <KeyboardAvoidingView
        aria-modal
        role="dialog"
        aria-label={title}
        behavior="padding"
        style={[styles.backdrop, safeAreaPadding]}
      >
        <View role={isNotice ? 'alertdialog' : undefined} style={styles.panel}>
          <ScrollView persistentScrollbar keyboardShouldPersistTaps="handled">
            <View style={styles.content}>
              <AppText variant="title" role="heading" numberOfLines={2}>
                {title}
              </AppText>
              {children}
            </View>
            {!hasSpaceForFooter && footer}
          </ScrollView>
          {hasSpaceForFooter && footer}
        </View>
      </KeyboardAvoidingView>
    </AppearanceTimeContext>
  );
}

/**
 * Shows one dialog at a time above `children`. It is a view, because iOS does not present a native modal while another
 * one or the share sheet is open.
 */
export function DialogHost({ children }: { children: ReactNode }): ReactNode {
  const { openDialog } = useDialogQueue();
  return (
    <>
      <View
        collapsable={false}
        importantForAccessibility={openDialog ? 'no-hide-descendants' : 'auto'}
        style={styles.screens}
      >
        {children}
      </View>
      {openDialog && <DialogPanel key={openDialog.id} {...openDialog} />}
    </>
  );
}

const styles = StyleSheet.create(({ colors, space, borderWidth, cornerRadius }) => ({
  screens: { flex: 1 },
  backdrop: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#000000E0',
  },
  panel: {
    width: '90%',
    maxWidth: 480,
    maxHeight: '90%',
    borderWidth,
    borderRadius: cornerRadius,
    borderColor: colors.secondaryText,
    backgroundColor: colors.background,
  },
  content: { gap: space.lg, padding: space.lg },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
}));
