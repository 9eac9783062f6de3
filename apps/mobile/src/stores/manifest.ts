import type { Manifest, ManifestSection, Project, User } from '@cms/contract/manifest';
import type { SectionType } from '@cms/contract/sections';
import { create } from 'zustand';

export const useManifestStore = create<{ manifest: Manifest | null }>(() => ({ manifest: null }));

const NO_SECTIONS: ManifestSection[] = [];

export const currentManifest = (): Manifest | null => useManifestStore.getState().manifest;

export const useUser = (): User | undefined => useManifestStore(({ manifest }) => manifest?.user);
export const useIsAdmin = (): boolean => useUser()?.role === 'admin';
export const useProject = (): Project | undefined => useManifestStore(({ manifest }) => manifest?.project ?? undefined);
export const useSections = (): ManifestSection[] =>
  useManifestStore(({ manifest }) => manifest?.sections ?? NO_SECTIONS);

/** Undefined when the section is off, gone, or not the user's to see. */
export const useSection = (id: string | undefined) => useSections().find((section) => section.id === id);
export const useSectionOfType = (type: SectionType) => useSections().find((section) => section.type === type);

/** Edit rights, under a licence that still holds. */
export function useCanEdit(section: Pick<ManifestSection, 'level'> | undefined): boolean {
  const expired = useProject()?.licenceExpired;
  return section?.level === 'edit' && !expired;
}
