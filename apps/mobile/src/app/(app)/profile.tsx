export { ProfileScreen as default } from '@/features/more/profile-screen';
