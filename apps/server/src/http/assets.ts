import { fileURLToPath } from 'node:url';

const fromSource = import.meta.url.endsWith('.ts');

/** Where the build puts the web panel. */
export const panelDir = fileURLToPath(new URL(fromSource ? '../../../../dist/panel' : '../panel', import.meta.url));

/** A file of the repository that the server reads as it runs. The build copies those that scripts/build-server.ts lists. */
export function assetPath(pathInRepository: string): string {
  // npm leaves folders named node_modules out of a package.
  const path = fromSource
    ? `../../../../${pathInRepository}`
    : `./assets/${pathInRepository.replace('node_modules', 'packages')}`;
  return fileURLToPath(new URL(path, import.meta.url));
}
