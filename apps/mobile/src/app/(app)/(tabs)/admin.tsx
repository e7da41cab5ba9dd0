export { AdminHomeScreen as default } from '@/features/admin-home/admin-home-screen';
