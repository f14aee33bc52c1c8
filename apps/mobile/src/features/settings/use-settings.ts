import type { Settings } from '@traffic/core/settings/settings';
import { useStore } from 'zustand';
import { useApplication } from '../../application/application-provider';

/** Change a setting with `useApplication().settings.setState`. */
export function useSettings(): Settings {
  return useStore(useApplication().settings);
}
