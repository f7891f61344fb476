import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useStore } from 'zustand';

import { isBroadcasting } from '../../core/broadcast/broadcastState';
import { EXAMPLE_INGEST_URL } from '../../core/broadcast/streamFields';
import { ENCODER_PRESETS } from '../../core/capture/captureSettings';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { Dialog } from '../components/Dialog';
import { Section } from '../components/Section';
import { TextField } from '../components/TextField';
import { useServices } from '../servicesContext';
import { StreamCopySwitch } from '../video/VideoSettings';
import { formatBitrate } from './broadcastText';
import { AudioSourceControl, ResolutionControl, VideoSourceControl } from './SourceControls';
import { useBroadcast } from './useBroadcast';
import type { StreamForm } from './useStreamForm';

const VERBATIM_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' } as const;
const MIN_PASTED_LENGTH = 8;
const GIGABYTES_PER_HOUR_PER_BPS = 3600 / 8 / 1e9;

/** A pasted URL is split immediately, so that its key is not left on screen. A typed one is split on blur. */
function isPaste(previousText: string, text: string): boolean {
  const changeIndex = [...text].findIndex((character, index) => character !== previousText[index]);
  return changeIndex >= 0 && !previousText.endsWith(text.slice(changeIndex + MIN_PASTED_LENGTH - 1));
}

function UrlSuffixDialog({ form: { resolveUrlSuffix } }: { form: StreamForm }): ReactNode {
  return (
    <Dialog
      title="Replace your stream key?"
      onDismiss={() => resolveUrlSuffix('discard')}
      buttons={
        <ButtonRow>
          <Button label="Keep my key" onPress={() => resolveUrlSuffix('instanceName')} />
          <Button label="Replace the key" onPress={() => resolveUrlSuffix('streamKey')} />
        </ButtonRow>
      }
    >
      <AppText>
        This URL has an extra part at its end. It can be a new stream key, or a part of the server’s address.
      </AppText>
    </Dialog>
  );
}

function DestinationFields({ form }: { form: StreamForm }): ReactNode {
  const { control, commitFields } = form;
  const ingestUrl = useWatch({ control, name: 'ingestUrl' });
  const commitPastedUrl = (text: string): void => {
    if (isPaste(ingestUrl, text)) commitFields();
  };
  return (
    <>
      {form.isUrlSuffixAmbiguous && <UrlSuffixDialog form={form} />}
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
      <ResolutionControl />
      <AppText variant="caption">
        Sends {formatBitrate(videoBitrateBps)}, about {gigabytesPerHour.toFixed(1)} GB of data an hour.
      </AppText>
    </>
  );
}

/** During a broadcast, only the fields that can change without reconnecting. */
export function StreamFieldSections({ form }: { form: StreamForm }): ReactNode {
  const isActive = useBroadcast(isBroadcasting);
  const isVideoOn = useStore(useServices().videoRecorder.store, ({ status }) => status !== 'off');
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
        <StreamCopySwitch />
        <VideoSourceControl />
        {!isActive && !isVideoOn && <ResolutionField />}
        <AudioSourceControl />
      </Section>
    </>
  );
}
