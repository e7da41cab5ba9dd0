export { ImportScreen as default } from '@/features/lift-import/import-screen';
