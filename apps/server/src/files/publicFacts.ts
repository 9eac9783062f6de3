import { imageWidths } from '@cms/contract/files';
import { listOf, type Queries } from '../db/db.ts';
import { currentFiles, focalPointOf } from './stored.ts';
import { servedWidth } from './variants.ts';

export { publicMediaUrl } from './stored.ts';

/** What a site may know of the library files among `ids`. `widths` are the values of `w` that give distinct sizes. */
export async function publicFacts(queries: Queries, projectId: string, ids: Iterable<string>) {
  const rows = await currentFiles(queries)
    .select(['id', 'name', 'mime', 'sizeBytes', 'width', 'height', 'alt', 'focalPoint', 'files.version'])
    .where('id', 'in', listOf(queries, ids))
    .where('projectId', '=', projectId)
    .where('sectionId', 'is', null)
    .where('deletedAt', 'is', null)
    .execute();
  return new Map(
    rows.map((row) => {
      const widest = row.width === null ? 0 : servedWidth(row.width);
      const widths: number[] = imageWidths.filter((width) => width <= widest);
      return [row.id, { ...row, focalPoint: focalPointOf(row), widths }];
    }),
  );
}
