import { Skia, SkiaPictureView, type SkPicture } from '@shopify/react-native-skia';
import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import type { DisplayList, Size } from '../../core/graphics/displayList';
import type { PaintDisplayList } from '../../rendering/skiaPainter';
import { useLayoutSize } from '../hooks/useLayoutSize';

export const PainterContext = createContext<PaintDisplayList | null>(null);

const CANVAS_STYLE = { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' } as const;

type BuildDisplayList = (size: Size) => DisplayList;

interface DisplayListViewProps extends ViewProps {
  /** Recorded again only when the size or this function changes, so memoize it. */
  buildStaticLayer?: BuildDisplayList;
  /** Painted over the static layer. */
  buildDynamicLayer?: BuildDisplayList;
}

function usePicture(
  size: Size | null,
  buildLayer: BuildDisplayList | undefined,
  background: SkPicture | null,
): SkPicture | null {
  const paintDisplayList = useContext(PainterContext);
  return useMemo(() => {
    if (size === null || buildLayer === undefined || paintDisplayList === null) return background;
    const recorder = Skia.PictureRecorder();
    const canvas = recorder.beginRecording({ x: 0, y: 0, ...size });
    if (background !== null) canvas.drawPicture(background);
    paintDisplayList(canvas, buildLayer(size));
    const picture = recorder.finishRecordingAsPicture();
    recorder.dispose();
    return picture;
  }, [size, buildLayer, paintDisplayList, background]);
}

/** Paints display lists with Skia at the size that `style` gives it. Children lie on top. */
export function DisplayListView({
  buildStaticLayer,
  buildDynamicLayer,
  children,
  onLayout,
  ...viewProps
}: DisplayListViewProps): ReactNode {
  const [size, updateSize] = useLayoutSize();
  const picture = usePicture(size, buildDynamicLayer, usePicture(size, buildStaticLayer, null));
  return (
    <View
      {...viewProps}
      onLayout={(event) => {
        updateSize(event);
        onLayout?.(event);
      }}
    >
      {picture !== null && <SkiaPictureView picture={picture} style={CANVAS_STYLE} />}
      {children}
    </View>
  );
}
