import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useStore } from 'zustand';

import { isBroadcasting } from '../../core/broadcast/broadcastState';
import { EXAMPLE_INGEST_URL } from '../../core/broadcast/streamFields';
import { ENCODER_PRESETS } from '../../core/broadcast/streamSettings';
import { AppText } from '../components/AppText';
import { Section } from '../components/Section';
import { TextField } from '../components/TextField';
import { useServices } from '../servicesContext';
import { formatBitrate } from './broadcastText';
import { AudioSourceControl, ResolutionControl, VideoSourceControl } from './SourceControls';
import { useBroadcast } from './useBroadcast';
import type { StreamForm } from './useStreamForm';

const VERBATIM_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' } as const;
/** A pasted URL is split at once, so that its key is not left on screen. A typed one is split on blur. */
const MIN_PASTED_LENGTH = 8;
const GIGABYTES_PER_HOUR_PER_BPS = 3600 / 8 / 1e9;

function DestinationFields({ form: { control, commitFields } }: { form: StreamForm }): ReactNode {
  const ingestUrl = useWatch({ control, name: 'ingestUrl' });
  const commitPastedUrl = (text: string): void => {
    if (text.length - ingestUrl.length >= MIN_PASTED_LENGTH) commitFields();
  };
  return (
    <>
      <TextField
        {...VERBATIM_INPUT_PROPS}
        label="Ingest URL"
        control={control}
        name="ingestUrl"
        inputMode="url"
        placeholder={`e.g. ${EXAMPLE_INGEST_URL}`}
        onChangeText={commitPastedUrl}
        onBlur={commitFields}
      />
      <TextField
        {...VERBATIM_INPUT_PROPS}
        label="Stream key"
        control={control}
        name="streamKey"
        secureTextEntry
        placeholder="From your live dashboard"
        onBlur={commitFields}
      />
    </>
  );
}

function ResolutionField(): ReactNode {
  const { resolution } = useStore(useServices().streamSettings.store);
  const { videoBitrateBps, audioBitrateBps } = ENCODER_PRESETS[resolution];
  const gigabytesPerHour = (videoBitrateBps + audioBitrateBps) * GIGABYTES_PER_HOUR_PER_BPS;
  return (
    <>
      <ResolutionControl label="Resolution" />
      <AppText variant="caption">
        Sends {formatBitrate(videoBitrateBps)}, about {gigabytesPerHour.toFixed(1)} GB of data an hour.
      </AppText>
    </>
  );
}

/** During a broadcast, only the fields that can change without reconnecting. */
export function StreamFieldSections({ form }: { form: StreamForm }): ReactNode {
  const isActive = useBroadcast(isBroadcasting);
  return (
    <>
      <Section title="Platform">
        {!isActive && <DestinationFields form={form} />}
        <TextField
          {...VERBATIM_INPUT_PROPS}
          label="Watch link"
          control={form.control}
          name="watchLink"
          inputMode="url"
          placeholder="Optional: the link for your friends"
          onBlur={form.commitFields}
        />
      </Section>
      <Section title="Picture and sound">
        <VideoSourceControl />
        {!isActive && <ResolutionField />}
        <AudioSourceControl label="Audio source" />
      </Section>
    </>
  );
}
