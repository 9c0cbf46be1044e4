import { createContext, useContext, type PropsWithChildren, type ReactElement } from 'react';

import { fontScaleLimits } from '../styles/typography';

const FontScaleLimitContext = createContext<number>(fontScaleLimits.default);

/** Applies the compact font scale limit to every `Text` inside, such as the labels of a bar's buttons. */
export function CompactFontScale({ children }: PropsWithChildren): ReactElement {
  return <FontScaleLimitContext value={fontScaleLimits.compact}>{children}</FontScaleLimitContext>;
}

export function useFontScaleLimit(): number {
  return useContext(FontScaleLimitContext);
}
