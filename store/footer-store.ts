import { create } from 'zustand';

/** The height of the focused screen's footer, or 0 if it has none. */
export const useFooterStore = create(() => ({ heightPt: 0 }));
