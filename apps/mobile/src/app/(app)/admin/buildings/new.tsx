export { NewBuildingScreen as default } from '@/features/buildings/building-form-screens';
