import { useFocusEffect } from 'expo-router';
import prettyBytes from 'pretty-bytes';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Session } from '../../core/recording/session';
import { buildSharedName } from '../../core/season/sessionDays';
import { formatDuration } from '../../core/telemetry/formatting';
import type { Lap } from '../../core/telemetry/lap';
import { formatLapDuration } from '../../core/timing/lapText';
import { listClips, type VideoClip } from '../../core/video/videoClips';
import type { ExportRequest, VideoPart } from '../../core/video/videoLibrary';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { ProgressBar } from '../components/ProgressBar';
import { Section } from '../components/Section';
import { showErrorToast, showToast } from '../components/toasts';
import { Touchable } from '../components/Touchable';
import { useIsLandscape } from '../hooks/useIsLandscape';
import { useRunAction } from '../hooks/useRunAction';
import { useServices } from '../servicesContext';
import { useSessionTitle } from '../sessions/useRouteSession';
import { PartPlayer, type Playback } from './PartPlayer';
import { useVideoParts } from './useVideoParts';

interface SessionVideoProps {
  session: Session;
  laps: readonly Lap[];
}

function getClipTitle({ lap, part }: VideoClip, parts: readonly VideoPart[]): string {
  if (lap !== null) return `Lap ${lap.index}`;
  return parts.length === 1 ? 'Whole video' : `Part ${parts.indexOf(part) + 1}`;
}

function ClipOption(props: { clip: VideoClip; title: string; isSelected: boolean; onPress: () => void }): ReactNode {
  const { clip, title, isSelected, onPress } = props;
  const unselectedColor = clip.isBest ? 'best' : 'text';
  const color = isSelected ? 'background' : unselectedColor;
  return (
    <Touchable
      aria-label={`Play ${title.toLowerCase()}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.option(isSelected)}
    >
      <AppText variant="label" color={color}>
        {clip.isBest ? `${title} · Best` : title}
      </AppText>
      <AppText variant="strong" color={color}>
        {clip.lap === null ? formatDuration(clip.range.endMs - clip.range.startMs) : formatLapDuration(clip.lap)}
      </AppText>
    </Touchable>
  );
}

function ClipActions({ session, clip, title }: { session: Session; clip: VideoClip; title: string }): ReactNode {
  const { videoLibrary } = useServices();
  const runAction = useRunAction();
  const sharedName = buildSharedName(session, useSessionTitle(session));
  const [progress, setProgress] = useState<number | null>(null);
  const [isConfirming, setConfirming] = useState(false);
  const isBusy = progress !== null;

  async function exportClip(target: ExportRequest['target']): Promise<void> {
    const request = { ...clip, sessionId: session.id, name: `${sharedName} - ${title}`, target };
    setProgress(0);
    await runAction(async () => {
      if (!(await videoLibrary.exportClip(request, setProgress)))
        showErrorToast('Not saved. Allow photos in the phone’s settings.');
      else if (target === 'photoLibrary') showToast('Saved to your photos');
    }, 'Could not copy the video. Free some storage and try again.');
    setProgress(null);
  }

  return (
    <>
      <View style={styles.actions}>
        <Button
          icon="share"
          label={clip.lap === null ? 'Share video' : 'Share this lap'}
          isDisabled={isBusy}
          onPress={() => exportClip('shareSheet')}
          style={styles.shareButton}
        />
        <Button
          variant="icon"
          icon="save-alt"
          label="Save to photos"
          isDisabled={isBusy}
          onPress={() => exportClip('photoLibrary')}
        />
        <Button
          variant="icon"
          icon="delete-outline"
          label="Delete video"
          isDisabled={isBusy}
          onPress={() => setConfirming(true)}
        />
      </View>
      {isBusy && <ProgressBar label="Preparing the video" fraction={progress} />}
      {isConfirming && (
        <ConfirmDialog
          title="Delete this session’s video?"
          text="The video of every lap is deleted for good. The lap times and the recorded data stay."
          confirmLabel="Delete all video"
          onConfirm={() => runAction(() => videoLibrary.deleteVideo(session.id), 'Could not delete the video.')}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}

function ClipBrowser({ session, laps, parts }: SessionVideoProps & { parts: VideoPart[] }): ReactNode {
  const isLandscape = useIsLandscape();
  const clips = useMemo(() => listClips(parts, laps), [parts, laps]);
  /** A new object for each press, so that pressing the same lap again restarts it. */
  const [selection, setSelection] = useState({ title: '', isPlaying: false });
  useFocusEffect(useCallback(() => () => setSelection(({ title }) => ({ title, isPlaying: false })), []));
  const titles = clips.map((clip) => getClipTitle(clip, parts));
  const selectedIndex = Math.max(0, titles.indexOf(selection.title));
  const {
    part,
    range: { startMs },
    isPartial,
  } = clips[selectedIndex];
  const controlPlayback = useCallback(
    ({ seekTo }: Playback) => seekTo(startMs, selection.isPlaying),
    [startMs, selection],
  );
  return (
    <View style={styles.columns(isLandscape)}>
      <PartPlayer
        part={part}
        hasControls
        controlPlayback={controlPlayback}
        style={{ width: isLandscape ? '54%' : '100%', aspectRatio: 16 / 9 }}
      />
      <View style={styles.controls(isLandscape)}>
        <ScrollView horizontal style={styles.options}>
          {clips.map((clip, index) => (
            <ClipOption
              key={titles[index]}
              clip={clip}
              title={titles[index]}
              isSelected={index === selectedIndex}
              onPress={() => setSelection({ title: titles[index], isPlaying: true })}
            />
          ))}
        </ScrollView>
        {isPartial && (
          <AppText variant="caption" color="warning">
            The camera filmed only a part of this lap.
          </AppText>
        )}
        <ClipActions session={session} clip={clips[selectedIndex]} title={titles[selectedIndex]} />
      </View>
    </View>
  );
}

/** Nothing for a session without video. */
export function SessionVideo({ session, laps }: SessionVideoProps): ReactNode {
  const parts = useVideoParts(session.id);
  if (parts.length === 0) return null;
  return (
    <Section title="Video" note={prettyBytes(parts.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0))}>
      <ClipBrowser session={session} laps={laps} parts={parts} />
    </Section>
  );
}

const styles = StyleSheet.create(({ colors, space, minTouchSize, cornerRadius }) => ({
  columns: (isLandscape: boolean) => ({
    flexDirection: isLandscape ? 'row' : 'column',
    alignItems: isLandscape ? 'flex-start' : 'stretch',
    gap: space.md,
  }),
  controls: (isLandscape: boolean) => ({
    flexGrow: 1,
    flexBasis: isLandscape ? 0 : 'auto',
    minWidth: 0,
    gap: space.sm,
  }),
  actions: { flexDirection: 'row', gap: space.sm },
  shareButton: { flex: 1 },
  options: { flexGrow: 0 },
  option: (isSelected: boolean) => ({
    justifyContent: 'center',
    minHeight: minTouchSize + space.sm,
    marginRight: space.xs,
    paddingHorizontal: space.md,
    borderRadius: cornerRadius,
    backgroundColor: isSelected ? colors.text : colors.surface,
  }),
}));
