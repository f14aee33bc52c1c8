import { userEndpoints } from '@traffic/core/api/users';
import { getDate, type CommunityContext } from '../community/community-context.ts';
import type { AddEndpoints } from '../community/endpoint-router.ts';
import { replacePushDevice } from '../notifications/push-device-repository.ts';
import { toProfile } from './profile.ts';
import type { UserService } from './user-service.ts';

export function addUserRoutes(
  addEndpoints: AddEndpoints,
  context: CommunityContext,
  users: UserService,
): void {
  addEndpoints(userEndpoints, {
    getProfile: ({ caller }) => Promise.resolve(toProfile(caller, getDate(context))),
    updateProfile: ({ caller, body }) => users.setDisplayName(caller, body.displayName),
    deleteAccount: ({ caller }) => users.deleteAccount(caller),
    registerPushDevice: ({ caller, body }) =>
      replacePushDevice(context.database, caller.sessionId, body),
  });
}
