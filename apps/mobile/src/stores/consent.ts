import type { Consent } from '@cms/contract/assistant';
import { useManifestStore } from './manifest';

/** Part of the manifest, so a choice made on another device arrives with the next refresh. */
export const useConsent = (): Consent => useManifestStore(({ manifest }) => manifest?.user.aiConsent ?? 'unset');
