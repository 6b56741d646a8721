import { create } from 'zustand';

/** How many stored rows failed validation at launch. They stay in storage untouched. */
export const useStorageHealthStore = create(() => ({ unreadableCount: 0 }));
