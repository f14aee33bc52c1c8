import type { Profile } from '@traffic/core/api/users';
import { useStore } from 'zustand';
import { useApplication } from '../../application/application-provider';

/** Returns null when signed out. */
export function useProfile(): Profile | null {
  return useStore(useApplication().community.account.store, (state) => state.profile);
}
