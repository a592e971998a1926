import { createContext, use, type PropsWithChildren, type ReactElement } from 'react';

import { MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE } from '@/typography';

const FontScaleLimitContext = createContext(MAX_FONT_SCALE);

/** Limits the scaling of all text in `children`, for an area that must fit on screen whole. */
export function FontScaleLimit({ children }: PropsWithChildren): ReactElement {
  return <FontScaleLimitContext value={MAX_COMPACT_FONT_SCALE}>{children}</FontScaleLimitContext>;
}

export function useFontScaleLimit(): number {
  return use(FontScaleLimitContext);
}
