import { createContext, use } from 'react';

/** A context, so that each text element does not need its own Dimensions subscription. */
export const FontScaleContext = createContext(1);

export function useFontScale(): number {
  return use(FontScaleContext);
}
