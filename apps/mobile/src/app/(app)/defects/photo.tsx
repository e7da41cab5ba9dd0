export { DefectPhotoScreen as default } from '@/features/defects/defect-photo-screen';
