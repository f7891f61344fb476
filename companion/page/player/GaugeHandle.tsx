import { useRef, type CSSProperties, type KeyboardEvent, type PointerEvent, type ReactNode } from 'react';

import type { Rect, Size } from '../../../src/core/graphics/displayList';
import { GAUGE_LABELS } from '../../../src/core/graphics/gauges/gauge';
import { clampValue } from '../../../src/core/runtime/clampValue';
import { GAUGE_SCALE_RANGE, getOrientation, type GaugeLayer, type Placement } from '../../gauges/gaugeLayers';
import { updateGaugeSettings, useGaugeSettings } from '../client';

/** The changes of x, y and scale. */
const KEY_STEPS: Record<string, number[] | undefined> = {
  ArrowLeft: [-0.01, 0, 0],
  ArrowRight: [0.01, 0, 0],
  ArrowUp: [0, -0.01, 0],
  ArrowDown: [0, 0.01, 0],
  '-': [0, 0, -0.1],
  '+': [0, 0, 0.1],
};

export function getRectStyle({ x, y, width, height }: Rect, frame: Size): CSSProperties {
  return {
    left: `${(100 * x) / frame.width}%`,
    top: `${(100 * y) / frame.height}%`,
    width: `${(100 * width) / frame.width}%`,
    height: `${(100 * height) / frame.height}%`,
  };
}

/** Dragging it moves the gauge, and dragging its corner resizes it. */
export function GaugeHandle({ gauge: { id, bounds }, frame }: { gauge: GaugeLayer; frame: Size }): ReactNode {
  const { placements } = useGaugeSettings();
  const orientation = getOrientation(frame);
  const dragRef = useRef<(event: PointerEvent) => Placement>(null);
  const [x, y] = [(bounds.x + bounds.width / 2) / frame.width, (bounds.y + bounds.height / 2) / frame.height];
  const scale = placements[orientation][id]?.scale ?? 1;

  function setPlacement(placement: Placement, isSaved: boolean): void {
    const clamped = { ...placement, scale: clampValue(placement.scale, ...GAUGE_SCALE_RANGE) };
    updateGaugeSettings(
      { placements: { ...placements, [orientation]: { ...placements[orientation], [id]: clamped } } },
      isSaved,
    );
  }

  function startDrag({ currentTarget, target, pointerId, clientX, clientY }: PointerEvent): void {
    const { width, height } = currentTarget.getBoundingClientRect();
    currentTarget.setPointerCapture(pointerId);
    dragRef.current = (event) => {
      const [shiftX, shiftY] = [(event.clientX - clientX) / width, (event.clientY - clientY) / height];
      if (target !== currentTarget) return { x, y, scale: scale * (1 + 2 * shiftX) };
      return { x: x + (shiftX * bounds.width) / frame.width, y: y + (shiftY * bounds.height) / frame.height, scale };
    };
  }

  function endDrag({ currentTarget }: PointerEvent<HTMLElement>): void {
    dragRef.current = null;
    currentTarget.blur();
    updateGaugeSettings({});
  }

  function handleKey(event: KeyboardEvent): void {
    const step = KEY_STEPS[event.key];
    if (step === undefined) return;
    event.preventDefault();
    setPlacement({ x: x + step[0], y: y + step[1], scale: scale + step[2] }, true);
  }

  return (
    <div
      className="handle"
      role="group"
      tabIndex={0}
      aria-label={`${GAUGE_LABELS[id]} gauge`}
      aria-description="The arrow keys move it. Plus and minus resize it."
      style={getRectStyle(bounds, frame)}
      onPointerDown={startDrag}
      onPointerMove={(event) => dragRef.current && setPlacement(dragRef.current(event), false)}
      onLostPointerCapture={endDrag}
      onKeyDown={handleKey}
    >
      <span />
    </div>
  );
}
