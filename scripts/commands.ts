import { spawnSync } from 'node:child_process';

export const MOBILE = 'apps/mobile';
// Expo would otherwise look up versions and report usage over the network.
export const expoEnvironment = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const quoted = (argument: string) =>
  process.platform === 'win32' ? `"${argument}"` : `'${argument.replaceAll("'", "'\\''")}'`;

/** Runs an installed tool, which npm has put on the path, and ends this process if it fails. */
export function run(
  command: string,
  options: { args?: string[]; cwd?: string; env?: Record<string, string> } = {},
): void {
  const line = [command, ...(options.args ?? []).map(quoted)].join(' ');
  console.log(`\n$ ${line}`);
  const { status } = spawnSync(line, {
    shell: true,
    stdio: 'inherit',
    cwd: options.cwd,
    env: { ...process.env, ...options.env },
  });
  if (status !== 0) process.exit(status ?? 1);
}

export function expo(command: string): void {
  run(`expo ${command}`, { cwd: MOBILE, env: expoEnvironment });
}
