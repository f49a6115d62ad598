import { cleanUp } from './machine.ts';
import { startPostgres } from './postgres.ts';

/** Test workers inherit the setting, so this project is run on its own. */
export default async function setup() {
  process.env.TEST_POSTGRES = (await startPostgres()).url;
  return cleanUp;
}
