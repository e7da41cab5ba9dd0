export { LiftIdScreen as default } from '@/features/scan/lift-id-screen';
