import { useCallback, useContext, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { buildResultImage, RESULT_IMAGE_SIZES, type SessionResult } from '../../core/analysis/resultImage';
import type { Size } from '../../core/graphics/displayList';
import type { Session } from '../../core/recording/session';
import { formatSessionDate } from '../../core/season/sessionDays';
import { Button } from '../components/Button';
import { ButtonRow } from '../components/ButtonRow';
import { Dialog } from '../components/Dialog';
import { DisplayListView, PainterContext } from '../components/DisplayListView';
import { renderPng } from '../components/renderPng';
import { SegmentedControl } from '../components/SegmentedControl';
import { useIsLandscape } from '../hooks/useIsLandscape';
import { useRunAction } from '../hooks/useRunAction';
import { useUnits } from '../hooks/useUnits';
import { useServices } from '../servicesContext';
import { TrackNameDialog } from '../tracks/TrackDialogs';
import { useTrack } from '../tracks/useTrack';

type Shape = keyof typeof RESULT_IMAGE_SIZES;
const SHAPE_LABELS: Record<Shape, string> = { square: 'Square', portrait: 'Portrait' };

export function ResultImageButton({
  session,
  analysis,
  bestLap,
}: { session: Session } & Pick<SessionResult, 'analysis' | 'bestLap'>): ReactNode {
  const { shareCopy } = useServices();
  const paintDisplayList = useContext(PainterContext);
  const runAction = useRunAction();
  const { speedUnit } = useUnits();
  const isLandscape = useIsLandscape();
  const track = useTrack(session.trackId);
  const trackName = track?.name ?? '';
  const [isNaming, setIsNaming] = useState(false);
  const [shape, setShape] = useState<Shape | null>(null);
  const dateText = [
    formatSessionDate(session, 'd MMMM yyyy'),
    ...(session.riderName === null ? [] : [session.riderName]),
  ].join(' · ');
  const buildImage = useCallback(
    (size: Size) => buildResultImage({ analysis, bestLap, trackName, dateText, speedUnit }, size),
    [analysis, bestLap, trackName, dateText, speedUnit],
  );
  const shareImage = (size: Size): Promise<unknown> =>
    shareCopy(session, {
      extension: '.png',
      mimeType: 'image/png',
      writeContent: (writer) =>
        Promise.resolve(
          writer.writeBytes(renderPng(paintDisplayList, buildImage(size), size, (image) => image.encodeToBytes())),
        ),
    });
  const closeDialog = (): void => setShape(null);
  return (
    <>
      <Button icon="image" label="Share image" onPress={() => setShape('square')} />
      {shape !== null && (
        <Dialog
          title="Share your result"
          onDismiss={closeDialog}
          buttons={
            <ButtonRow>
              <Button label="Close" onPress={closeDialog} />
              <Button
                variant="filled"
                icon="share"
                label="Share"
                onPress={() =>
                  runAction(
                    () => shareImage(RESULT_IMAGE_SIZES[shape]),
                    'Could not share. Free some storage and try again.',
                  )
                }
              />
            </ButtonRow>
          }
        >
          <View style={styles.content(isLandscape)}>
            <View style={styles.controls}>
              <SegmentedControl label="Shape" isLabelHidden options={SHAPE_LABELS} value={shape} onChange={setShape} />
              {track?.isConfirmed === false && (
                <Button icon="edit" label="Name this track" onPress={() => setIsNaming(true)} />
              )}
            </View>
            <DisplayListView
              accessible
              role="img"
              aria-label="Result image"
              buildStaticLayer={buildImage}
              style={styles.preview(shape)}
            />
          </View>
        </Dialog>
      )}
      {track !== null && isNaming && <TrackNameDialog track={track} onClose={() => setIsNaming(false)} />}
    </>
  );
}

const styles = StyleSheet.create(({ colors, space }, { screen }) => ({
  content: (isLandscape: boolean) => ({ flexDirection: isLandscape ? 'row' : 'column', gap: space.lg }),
  controls: { flexGrow: 1, gap: space.sm },
  preview: (shape: Shape) => {
    const aspectRatio = RESULT_IMAGE_SIZES[shape].width / RESULT_IMAGE_SIZES[shape].height;
    const width = Math.min(0.78 * screen.width, 0.44 * screen.height * aspectRatio, 440);
    return {
      width,
      aspectRatio,
      alignSelf: 'center',
      outlineWidth: 1,
      outlineStyle: 'solid',
      outlineColor: colors.rule,
    };
  },
}));
