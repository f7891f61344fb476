import { useEffect, useState } from 'react';

import { combineSubscriptions } from '../../core/runtime/subscription';
import type { VideoPart } from '../../core/video/videoLibrary';
import { useServices } from '../servicesContext';

/** Empty until they are loaded. */
export function useVideoParts(sessionId: string): VideoPart[] {
  const { videoLibrary } = useServices();
  const [parts, setParts] = useState<VideoPart[]>([]);
  useEffect(() => {
    let isCancelled = false;
    const loadParts = (): void =>
      void videoLibrary.loadParts(sessionId).then((loaded) => isCancelled || setParts(loaded));
    loadParts();
    return combineSubscriptions(
      videoLibrary.onChange((changedId) => changedId === sessionId && loadParts()),
      () => (isCancelled = true),
    );
  }, [videoLibrary, sessionId]);
  return parts;
}
