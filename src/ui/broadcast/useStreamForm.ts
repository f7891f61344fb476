import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback } from 'react';
import { useForm, type Control } from 'react-hook-form';

import { normalizeStreamFields, streamFieldsSchema, type StreamFields } from '../../core/broadcast/streamFields';
import { useRunAction } from '../hooks/useRunAction';
import { useWhileVisible } from '../hooks/useWhileVisible';
import { useServices } from '../servicesContext';

export interface StreamForm {
  control: Control<StreamFields, unknown, StreamFields>;
  /** Cleans what was entered, validates the fields that have text, and saves. */
  commitFields: () => void;
  startBroadcast: () => Promise<void>;
  shareWatchLink: () => Promise<boolean>;
}

export function useStreamForm(defaultValues: StreamFields): StreamForm {
  const { streamProfile, broadcaster } = useServices();
  const runAction = useRunAction();
  const { control, getValues, setValue, trigger, handleSubmit } = useForm({
    resolver: zodResolver(streamFieldsSchema),
    defaultValues,
  });
  const saveFields = useCallback(
    () => void runAction(() => streamProfile.saveFields(getValues())),
    [runAction, streamProfile, getValues],
  );
  // No field loses focus when the rider goes back, or switches apps to copy the next value.
  useWhileVisible(useCallback(() => saveFields, [saveFields]));

  function commitFields(): void {
    const fields = normalizeStreamFields(getValues());
    const fieldNames = Object.keys(fields) as (keyof StreamFields)[];
    for (const name of fieldNames) setValue(name, fields[name]);
    void trigger(fieldNames.filter((name) => fields[name] !== ''));
    saveFields();
  }

  return {
    control,
    commitFields,
    startBroadcast() {
      commitFields();
      return handleSubmit(broadcaster.startBroadcast)();
    },
    shareWatchLink: () => runAction(() => streamProfile.shareWatchLink(getValues()), 'Could not share the watch link.'),
  };
}
