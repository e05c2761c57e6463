import { spawnSync } from 'node:child_process';
import { ROOT } from './sources.mjs';

export const say = text => process.stdout.write(`${text}\n`);

/** Runs a program in the repository with its output shown, and says whether it succeeded. */
export const run = (program, args, env = {}) =>
  spawnSync(program, args, {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...process.env, ...env },
  }).status === 0;
