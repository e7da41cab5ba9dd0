export { ScreenshotScreen as default } from '@/features/tickets/screenshot-screen';
