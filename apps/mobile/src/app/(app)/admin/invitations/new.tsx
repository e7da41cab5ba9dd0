export { NewInvitationScreen as default } from '@/features/users/new-invitation-screen';
