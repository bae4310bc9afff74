import { readFileSync } from 'node:fs';
import path from 'node:path';

export const frozenFile = (name) => path.join(__dirname, '1', name);
export const frozenJson = (name) => JSON.parse(readFileSync(frozenFile(name), 'utf8'));
