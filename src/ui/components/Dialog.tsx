import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useHasSpaceForFooter } from '../hooks/useHasSpaceForFooter';
import { AppText } from './AppText';

interface DialogProps {
  title: string;
  /** Called for Android's back button. A touch outside does nothing, because a glove makes many. */
  onDismiss: () => void;
  /** Stay in view below content that scrolls. */
  buttons?: ReactNode;
  children: ReactNode;
}

/** Blocks the screen while it is mounted. */
export function Dialog({ title, onDismiss, buttons, children }: DialogProps): ReactNode {
  const hasRoomForFooter = useHasSpaceForFooter();
  const footer = <View style={styles.footer}>{buttons}</View>;
  return (
    <Modal transparent aria-label={title} supportedOrientations={['portrait', 'landscape']} onRequestClose={onDismiss}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <View style={styles.panel}>
          <ScrollView keyboardShouldPersistTaps="handled">
            <View style={styles.content}>
              <AppText variant="title" role="heading" numberOfLines={2}>
                {title}
              </AppText>
              {children}
            </View>
            {!hasRoomForFooter && footer}
          </ScrollView>
          {hasRoomForFooter && footer}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create(({ colors, space, borderWidth, cornerRadius }) => ({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#000000E0' },
  panel: {
    width: '90%',
    maxWidth: 480,
    maxHeight: '92%',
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
