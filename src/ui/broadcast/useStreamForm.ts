import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useRef, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';

import {
  getUrlSuffix,
  moveSuffixToKey,
  normalizeStreamFields,
  streamFieldsSchema,
  type StreamFields,
} from '../../core/broadcast/streamFields';
import { useRunAction } from '../hooks/useRunAction';
import { useWhileVisible } from '../hooks/useWhileVisible';
import { useServices } from '../servicesContext';

export interface StreamForm {
  control: Control<StreamFields, unknown, StreamFields>;
  /** Normalizes the fields, validates those that have text, and saves. Returns false when the URL is ambiguous. */
  commitFields: () => boolean;
  /** A new ingest URL has a suffix, and the form already has a key. */
  isUrlSuffixAmbiguous: boolean;
  resolveUrlSuffix: (meaning: 'streamKey' | 'instanceName' | 'discard') => void;
  startBroadcast: () => Promise<void>;
  shareWatchLink: () => Promise<boolean>;
}

export function useStreamForm(defaultValues: StreamFields): StreamForm {
  const { streamProfile, broadcaster } = useServices();
  const runAction = useRunAction();
  const { control, getValues, setValue, trigger } = useForm({
    resolver: zodResolver(streamFieldsSchema),
    defaultValues,
  });
  const saveFields = useCallback(
    () => void runAction(() => streamProfile.saveFields(getValues())),
    [runAction, streamProfile, getValues],
  );
  // No field loses focus when the rider goes back, or switches apps to copy the next value.
  useWhileVisible(useCallback(() => saveFields, [saveFields]));

  const committedSuffix = useRef(getUrlSuffix(defaultValues.ingestUrl));
  const [isUrlSuffixAmbiguous, setUrlSuffixAmbiguous] = useState(false);

  function applyFields(fields: StreamFields): void {
    const fieldNames = Object.keys(fields) as (keyof StreamFields)[];
    for (const name of fieldNames) setValue(name, fields[name]);
    committedSuffix.current = getUrlSuffix(fields.ingestUrl);
    void trigger(fieldNames.filter((name) => name === 'watchLink' || fields[name] !== ''));
    saveFields();
  }

  function commitFields(): boolean {
    const fields = normalizeStreamFields(getValues());
    const hasNewSuffix = !['', committedSuffix.current].includes(getUrlSuffix(fields.ingestUrl));
    const isAmbiguous = hasNewSuffix && fields.streamKey !== '';
    setUrlSuffixAmbiguous(isAmbiguous);
    if (!isAmbiguous) applyFields(hasNewSuffix ? moveSuffixToKey(fields) : fields);
    return !isAmbiguous;
  }

  return {
    control,
    commitFields,
    isUrlSuffixAmbiguous,
    resolveUrlSuffix(meaning) {
      const fields = normalizeStreamFields(getValues());
      const splitFields = moveSuffixToKey(fields);
      const discard = { ...fields, ingestUrl: splitFields.ingestUrl };
      setUrlSuffixAmbiguous(false);
      applyFields({ instanceName: fields, streamKey: splitFields, discard }[meaning]);
    },
    async startBroadcast() {
      if (!commitFields()) return;
      if (getValues().streamKey === '') applyFields(moveSuffixToKey(getValues()));
      if (await trigger(['ingestUrl', 'streamKey'])) await broadcaster.startBroadcast(getValues());
    },
    shareWatchLink: () => runAction(() => streamProfile.shareWatchLink(getValues()), 'Could not share the watch link.'),
  };
}
