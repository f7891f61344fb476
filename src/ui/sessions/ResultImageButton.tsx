import { useCallback, useContext, useState, type ReactNode } from 'react';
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
import { useRunAction } from '../hooks/useRunAction';
import { useUnits } from '../hooks/useUnits';
import { useServices } from '../servicesContext';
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
  const trackName = useTrack(session.trackId)?.name ?? '';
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
          <SegmentedControl label="Shape" isLabelHidden options={SHAPE_LABELS} value={shape} onChange={setShape} />
          <DisplayListView
            accessible
            role="img"
            aria-label="Result image"
            buildStaticLayer={buildImage}
            style={styles.preview(shape)}
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create(({ colors }, { screen }) => ({
  preview: (shape: Shape) => {
    const aspectRatio = RESULT_IMAGE_SIZES[shape].width / RESULT_IMAGE_SIZES[shape].height;
    const width = Math.min(0.78 * screen.width, 0.48 * screen.height * aspectRatio, 440);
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
