import { usePathname } from 'expo-router';
import { useId, useLayoutEffect, type ReactNode } from 'react';
import { createStore, useStore } from 'zustand';

import { useIsAtSpeed, useIsLapRunning } from '../hooks/useRidingState';
import { UNINTERRUPTED_PATHS } from '../navigation';

export interface DialogProps {
  title: string;
  /** True for a dialog that no press opened. It also waits while another dialog is open, and at speed. */
  isNotice?: boolean;
  /** Called for Android's back button. A touch outside does nothing, because a glove makes many. */
  onDismiss: () => void;
  /** Stay in view below content that scrolls. */
  buttons?: ReactNode;
  children: ReactNode;
}

type QueuedDialog = DialogProps & { id: string };

/** In the order of mounting. */
const dialogQueue = createStore<ReadonlyMap<string, QueuedDialog>>(() => new Map());

/** Requests a dialog while it is mounted. `DialogHost` renders it, outside the contexts of the caller's screen. */
export function Dialog(props: DialogProps): ReactNode {
  const id = useId();
  useLayoutEffect(() => dialogQueue.setState((queue) => new Map(queue).set(id, { ...props, id }), true));
  useLayoutEffect(
    () => () => dialogQueue.setState((queue) => new Map([...queue].filter(([otherId]) => otherId !== id)), true),
    [id],
  );
  return null;
}

/** No dialog opens over a running timer, a lock or Sync. `deferredDialog` is one that has to wait for that reason. */
export function useDialogQueue(): { openDialog?: QueuedDialog; deferredDialog?: QueuedDialog } {
  const dialogs = [...useStore(dialogQueue).values()];
  const pathname = usePathname();
  const isLapRunning = useIsLapRunning();
  const isAtSpeed = useIsAtSpeed();
  const dialog = dialogs.findLast(({ isNotice }) => !isNotice) ?? dialogs.at(0);
  const isDeferred =
    UNINTERRUPTED_PATHS.includes(pathname) || (pathname === '/' && isLapRunning) || (isAtSpeed && dialog?.isNotice);
  return isDeferred ? { deferredDialog: dialog } : { openDialog: dialog };
}
