import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describeApi } from './apiDocument.ts';
import { ROOT } from './shell.ts';

writeFileSync(join(ROOT, 'docs', 'openapi.json'), `${JSON.stringify(await describeApi(), null, 2)}\n`);
