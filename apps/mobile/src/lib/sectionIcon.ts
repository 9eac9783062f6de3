import type { Section } from '@cms/contract/sections';
import { isIconName, type IconName } from '@/theme/icons';

const usualIcons: Record<string, IconName | undefined> = {
  content: 'newspaper-outline',
  files: 'images-outline',
  mailboxes: 'mail-outline',
  stats: 'stats-chart-outline',
  support: 'chatbubbles-outline',
  info: 'information-circle-outline',
};

export function sectionIcon({ icon, type }: Pick<Section, 'icon' | 'type'>): IconName {
  return isIconName(icon) ? icon : (usualIcons[type] ?? 'albums-outline');
}
