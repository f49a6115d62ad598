// Plain JavaScript, since it must start on whatever Node the machine has.
import { spawn, spawnSync } from 'node:child_process';
import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { homedir } from 'node:os';
import { delimiter, join } from 'node:path';

const MAJOR = 24;

/** @returns {string} The folder of a Node that is new enough, installed on first use. */
function installNode() {
  const prefix = join(process.env.XDG_CACHE_HOME || join(homedir(), '.cache'), 'ventmon', `node-${MAJOR}`);
  const complete = join(prefix, '.complete');
  if (!existsSync(complete)) {
    console.error(`Ventmon needs Node ${MAJOR}. Installing it into ${prefix}`);
    rmSync(prefix, { recursive: true, force: true });
    const args = ['create', '-q', '-y', '-p', prefix, '-c', 'conda-forge', `nodejs=${MAJOR}`];
    if (spawnSync('micromamba', args, { stdio: ['ignore', 2, 2] }).status !== 0) {
      console.error(
        `That takes micromamba, which is missing or failed. Install Node ${MAJOR} or later from nodejs.org.`,
      );
      process.exit(2);
    }
    writeFileSync(complete, '');
  }
  return join(prefix, 'bin');
}

/**
 * Runs a module on this Node if it is new enough, and otherwise on one that is.
 * @param {URL} module
 * @returns {Promise<void>}
 */
export async function runOnNode(module) {
  if (parseInt(process.versions.node) >= MAJOR) {
    // If the older Node below is killed outright, its child must not live on unseen.
    process.on('disconnect', () => process.kill(process.pid, 'SIGKILL')).channel?.unref();
    await import(module.href);
    return;
  }
  const folder = installNode();
  const child = spawn(join(folder, 'node'), process.argv.slice(1), {
    stdio: ['inherit', 'inherit', 'inherit', 'ipc'],
    env: { ...process.env, PATH: `${folder}${delimiter}${process.env.PATH}` },
  });
  for (const signal of /** @type {const} */ (['SIGINT', 'SIGTERM', 'SIGHUP']))
    process.on(signal, () => child.kill(signal));
  child.on('exit', (code) => process.exit(code ?? 2));
}
