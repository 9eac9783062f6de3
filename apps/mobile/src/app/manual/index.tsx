export { ManualScreen as default } from '@/components/assistant/ManualScreen';
