#!/usr/bin/env node
import module from 'node:module';
import { runOnNode } from './node.js';

// Older Nodes, which only hand over to a newer one, do not have it.
module.enableCompileCache?.();
await runOnNode(new URL('../dist/server/main.js', import.meta.url));
