export { LiftsScreen as default } from '@/features/lifts/lifts-screen';
