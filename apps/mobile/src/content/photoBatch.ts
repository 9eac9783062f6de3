import type { ContentState } from '@cms/contract/content';
import type { Section } from '@cms/contract/sections';
import { formatCount } from '@/lib/format';
import type { Upload } from '@/uploads/upload';

/** A photo that becomes an item of its section once it is on the server. */
export interface Addition {
  sectionId: string;
  /** Fixed beforehand, so that sending it twice makes one item. */
  recordId: string;
  values: { title: string; coverFileId: string; state: ContentState };
  /** Its owner has not said yet whether it is published. */
  undecided?: boolean;
}

/** What cameras and the picker call a photo: no words of its owner's. */
const MACHINE_NAME =
  /^(?:(?:img|dsc[fn]?|pxl|dji|image|photo|screenshot|whatsapp image|p)?[\d\s.:at]*|[\da-f ]{32,})$/i;

export function titleFromName(fileName: string): string {
  const words = fileName
    .replace(/\.\w{3,4}$/, '')
    .replace(/[\s_-]+/g, ' ')
    .trim();
  return MACHINE_NAME.test(words) ? 'Photo' : words.charAt(0).toUpperCase() + words.slice(1);
}

/** Photos are added in the order in which they were picked. One that was refused waits aside for its retry. */
export function nextSteps(additions: Addition[], uploads: Pick<Upload, 'id' | 'status'>[]) {
  const statusOf = ({ values }: Addition) => uploads.find(({ id }) => id === values.coverFileId)?.status;
  const firstOnItsWay = additions.findIndex((each) => statusOf(each) === 'waiting' || statusOf(each) === 'sending');
  return {
    moreToCome: firstOnItsWay >= 0,
    cancelled: additions.filter((each) => statusOf(each) === 'cancelled'),
    ready: additions
      .slice(0, firstOnItsWay < 0 ? undefined : firstOnItsWay)
      .filter((each) => !statusOf(each) && !each.undecided),
  };
}

/** Waiting photos head the list and then move to their own place, which may be out of sight. */
export function addedWords(added: Addition[], sections: Pick<Section, 'id' | 'label' | 'content'>[]): string {
  const photos = formatCount(added.length, 'photo');
  const section = sections.find(({ id }) => added.every(({ sectionId }) => sectionId === id));
  if (!section) return `${photos} added`;
  return `${photos} added ${section.content?.ordered ? 'at the end of' : 'to'} ${section.label}`;
}
