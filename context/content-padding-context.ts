import { createContext } from 'react';

/** The padding that a screen's frame sets for its scrolling body, in points. */
export const ContentPaddingContext = createContext({ paddingTop: 0, paddingBottom: 0 });
