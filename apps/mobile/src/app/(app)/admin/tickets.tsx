export { InboxScreen as default } from '@/features/tickets/inbox-screen';
