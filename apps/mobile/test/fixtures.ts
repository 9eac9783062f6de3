import type { Manifest, ManifestSection, Project, User } from '@cms/contract/manifest';

export function aSection(section: Partial<ManifestSection> & { key: string }): ManifestSection {
  return {
    id: `${section.key}-id`,
    projectId: 'project-id',
    label: section.key.replace(/^./, (letter) => letter.toUpperCase()),
    type: 'data',
    schema: [],
    listColumns: [],
    enabled: true,
    order: 0,
    level: 'edit',
    recordCount: 0,
    ...section,
  };
}

interface Overrides {
  sections?: ManifestSection[];
  user?: Partial<User>;
  project?: Partial<Project>;
}

export function aManifest({ sections = [], user, project }: Overrides = {}): Manifest {
  return {
    sections,
    user: {
      id: 'user-id',
      email: 'zoe@example.com',
      name: 'Zoë Núñez',
      role: 'member',
      status: 'active',
      aiConsent: 'granted',
      aiConsentAt: null,
      ...user,
    },
    project: {
      id: 'project-id',
      key: 'hotel',
      name: 'Lakeside Hotel',
      domain: 'hotel.example',
      siteUrl: 'https://hotel.example',
      timeZone: 'Europe/Rome',
      licencePlan: 'Standard',
      licenceExpires: '2099-12-31',
      licenceExpired: false,
      seats: 5,
      providerContact: 'help@agency.example',
      ...project,
    },
  };
}
