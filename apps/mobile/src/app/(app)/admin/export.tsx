export { ExportScreen as default } from '@/features/exports/export-screen';
