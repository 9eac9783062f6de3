export { AnnouncementsScreen as default } from '@/components/support/AnnouncementsScreen';
