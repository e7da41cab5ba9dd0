export { PlanListScreen as default } from '@/features/plans/plan-list-screen';
