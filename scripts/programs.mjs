import { existsSync } from 'node:fs';
import { delimiter, resolve } from 'node:path';

/** The path of a program on PATH, or of an absolute one that exists. */
export const findProgram = name =>
  process.env.PATH.split(delimiter)
    .map(dir => resolve(dir, name))
    .find(existsSync);
