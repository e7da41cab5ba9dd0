export { LiftAdminScreen as default } from '@/features/lift-admin/lift-admin-screen';
