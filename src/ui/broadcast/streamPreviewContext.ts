import { createContext, type ComponentType } from 'react';

/** The publisher's view of the composited picture, which fills its parent. The entry point injects it. */
export const StreamPreviewContext = createContext<ComponentType>(() => null);
