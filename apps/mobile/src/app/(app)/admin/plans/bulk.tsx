export { BulkPlansScreen as default } from '@/features/plans/bulk-plans-screen';
