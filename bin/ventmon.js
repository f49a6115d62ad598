#!/usr/bin/env node
import { runOnNode } from './node.js';

await runOnNode(new URL('../dist/server/main.js', import.meta.url));
