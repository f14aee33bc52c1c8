import { useStore } from 'zustand';
import { useApplication } from '../../application/application-provider';

/** Whether "Still there?" is on screen. */
export function useIsPromptShown(): boolean {
  return useStore(useApplication().community.stillThere.store, (state) => state.prompt !== null);
}
