import { useEvent } from 'expo';
import { useIsFocused } from 'expo-router';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useEffect, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Unsubscribe } from '../../core/runtime/subscription';
import type { VideoPart } from '../../core/video/videoLibrary';
import { useCapture } from '../broadcast/useBroadcast';
import { AppText } from '../components/AppText';
import { useServices } from '../servicesContext';

const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%' } as const;
const FULLSCREEN_OPTIONS = { enable: true };

/** Times are recording times. */
export interface Playback {
  getTimeMs: () => number;
  seekTo: (timeMs: number, isPlaying: boolean) => void;
}

interface PlayerProps {
  part: VideoPart;
  hasControls: boolean;
  /** Called when the player is created and when this function changes. Its cleanup must not use `playback`. */
  controlPlayback: (playback: Playback) => Unsubscribe | void;
}

function createPlayback(player: VideoPlayer, partStartMs: number): Playback {
  return {
    getTimeMs: () => partStartMs + player.currentTime * 1000,
    seekTo(timeMs, isPlaying) {
      if (!isPlaying) player.pause();
      player.currentTime = Math.max(0, timeMs - partStartMs) / 1000;
      if (isPlaying) player.play();
    },
  };
}

function MountedPlayer({ part: { filePath, startMs }, hasControls, controlPlayback }: PlayerProps): ReactNode {
  const player = useVideoPlayer(useServices().getPlaybackUri(filePath));
  const hasFailed = useEvent(player, 'statusChange')?.status === 'error';
  useEffect(() => controlPlayback(createPlayback(player, startMs)), [controlPlayback, player, startMs]);
  if (hasFailed) return <AppText color="warning">This video cannot be played here. Try sharing it.</AppText>;
  return (
    <VideoView
      player={player}
      nativeControls={hasControls}
      contentFit="contain"
      fullscreenOptions={FULLSCREEN_OPTIONS}
      allowsVideoFrameAnalysis={false}
      style={VIDEO_STYLE}
    />
  );
}

/** On iOS a player changes the audio session's category, so none exists during a capture or under another screen. */
export function PartPlayer({ style, ...playerProps }: PlayerProps & { style: ViewStyle }): ReactNode {
  const isFocused = useIsFocused();
  const isCameraOpen = useCapture(({ encoderSettings }) => encoderSettings !== null);
  return (
    <View role="group" aria-label="Video player" style={[styles.frame, style]}>
      {isCameraOpen && <AppText variant="caption">The video plays once the camera is off.</AppText>}
      {isFocused && !isCameraOpen && <MountedPlayer key={playerProps.part.filePath} {...playerProps} />}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: 'center', justifyContent: 'center' } });
