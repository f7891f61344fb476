import { useEffect, useRef, useState, type PointerEvent, type ReactNode } from 'react';

import type { DisplayList, Size } from '../../src/core/graphics/displayList';
import { paintDisplayList } from '../canvas/canvasPainter';

interface DrawingProps {
  /** Without a label, the drawing is decoration. */
  label?: string;
  className?: string;
  /** The canvas is painted again when this function changes. */
  buildDisplayList: (size: Size) => DisplayList;
  /** Called for a press, and while the pointer is dragged. */
  onPoint?: (x: number, y: number, size: Size) => void;
}

/** A display list in CSS pixels, on a canvas whose size the style sheet sets. */
export function Drawing({ label, className, buildDisplayList, onPoint }: DrawingProps): ReactNode {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });
  useEffect(() => {
    const observer = new ResizeObserver(([{ contentRect }]) =>
      setSize({ width: contentRect.width, height: contentRect.height }),
    );
    if (canvasRef.current !== null) observer.observe(canvasRef.current);
    return () => observer.disconnect();
  }, []);
  useEffect(() => {
    const context = canvasRef.current?.getContext('2d');
    if (!context || size.width === 0) return;
    context.reset();
    context.scale(devicePixelRatio, devicePixelRatio);
    paintDisplayList(context, buildDisplayList(size));
  }, [buildDisplayList, size]);
  function handlePointer({ buttons, nativeEvent }: PointerEvent): void {
    if (buttons === 1) onPoint?.(nativeEvent.offsetX, nativeEvent.offsetY, size);
  }
  return (
    <canvas
      ref={canvasRef}
      className={className}
      {...(label === undefined ? { 'aria-hidden': true } : { role: 'img', 'aria-label': label })}
      width={size.width * devicePixelRatio}
      height={size.height * devicePixelRatio}
      onPointerDown={handlePointer}
      onPointerMove={handlePointer}
    />
  );
}
