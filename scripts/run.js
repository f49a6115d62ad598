import { runOnNode } from '../bin/node.js';

await runOnNode(new URL('tasks.ts', import.meta.url));
