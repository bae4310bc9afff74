import { readFileSync } from 'node:fs';
import path from 'node:path';

export const RELEASES = [1, 2];

export const frozenFile = (name, release = 1) => path.join(__dirname, String(release), name);
export const frozenJson = (name, release = 1) => JSON.parse(readFileSync(frozenFile(name, release), 'utf8'));
