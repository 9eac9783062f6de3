import { aSection } from './fixtures';

const options = {
  body: true,
  cover: 'optional',
  dated: true,
  ordered: false,
  fixed: false,
  path: '/news/{slug}',
} as const;

export const news = { ...aSection({ key: 'news', type: 'content' }), content: options };
export const gallery = {
  ...aSection({ key: 'gallery', label: 'Gallery', type: 'content' }),
  content: { ...options, body: false, cover: 'required', dated: false, ordered: true, path: null } as const,
};

const WRITTEN_AT = '2020-01-01T09:00:00.000Z';

export const anItem = (sectionId: string, id: string, values: object, version = 1) => ({
  ...{ id, sectionId, version, values },
  ...{ createdBy: null, updatedBy: 'ada', updatedByName: 'Ada', deletedAt: null },
  ...{ createdAt: WRITTEN_AT, updatedAt: WRITTEN_AT },
});
