import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { useOnline } from '@/stores/connection';
import { useProject } from '@/stores/manifest';

/** What every screen says under its title, or null while all is well. */
export function useStatusBanners(): ReactNode {
  const online = useOnline();
  const project = useProject();
  if (online && !project?.licenceExpired) return null;
  return (
    <>
      {!online && <Banner icon="cloud-offline-outline" title="Offline" message="Showing what this device saw last." />}
      {project?.licenceExpired && (
        <Banner
          icon="lock-closed-outline"
          title="The licence has expired"
          message={`You can read but not edit. To renew it, contact ${project.providerContact}`}
        />
      )}
    </>
  );
}
