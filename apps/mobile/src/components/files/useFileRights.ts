import type { StoredFile } from '@cms/contract/files';
import { useQuery } from '@tanstack/react-query';
import { usageQuery } from '@/services/files';
import { useProject } from '@/stores/manifest';

/** Rename, describe and delete. */
export function useCanEditFile(file: StoredFile | undefined): boolean {
  const expired = useProject()?.licenceExpired;
  return file !== undefined && file.canEdit && !file.deletedAt && !expired;
}

/** Replace and crop, which also need Edit on every live item that shows the file. */
export function useCanChangeContent(file: StoredFile | undefined): boolean {
  const editable = useCanEditFile(file) && file?.origin === 'upload';
  const usage = useQuery({ ...usageQuery(file?.id ?? ''), enabled: editable && file.inUse });
  return editable && (!file.inUse || usage.data?.canReplace === true);
}
