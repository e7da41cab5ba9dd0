import {
  updateProfile,
  type ProfileUpdate,
  type UserResponse,
} from '@/api/generated';
import {
  useServerMutation,
  type ServerMutation,
} from '@/features/session/use-server-mutation';

export function useUpdateProfile(): ServerMutation<
  UserResponse,
  ProfileUpdate
> {
  return useServerMutation({
    send: (client, body) => updateProfile({ client, body }),
    getSuccessMessage: () => 'Profile saved',
  });
}
