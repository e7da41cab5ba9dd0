export { NewTemplateScreen as default } from '@/features/templates/editor-screens';
