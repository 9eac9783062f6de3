export { ActivityScreen as default } from '@/components/info/ActivityScreen';
