import { spawnSync, type SpawnSyncOptions } from 'node:child_process';
import { delimiter, join } from 'node:path';

export const ROOT = join(import.meta.dirname, '..');

/** Runs a command from the project's root, and exits if it fails. Expo is kept from calling out. */
export function run(command: string, args: string[], options: SpawnSyncOptions = {}): void {
  const PATH = `${join(ROOT, 'node_modules', '.bin')}${delimiter}${process.env.PATH}`;
  const env = { ...process.env, PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...options.env };
  const { status, error } = spawnSync(command, args, { cwd: ROOT, stdio: 'inherit', ...options, env });
  if (status === 0) return;
  console.error(`Failed: ${command} ${args.join(' ')} ${error?.message ?? ''}`);
  process.exit(status ?? 1);
}

/** For set-up steps: standard output stays free for the task's own result. */
export const TO_STDERR: SpawnSyncOptions = { stdio: ['ignore', 2, 2] };

export function onPath(command: string): string | undefined {
  return spawnSync('sh', ['-c', 'command -v "$0"', command], { encoding: 'utf8' }).stdout.trim() || undefined;
}
