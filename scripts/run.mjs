import { exec, spawnSync } from 'node:child_process';
import { ROOT } from './sources.mjs';

export const say = text => process.stdout.write(`${text}\n`);

/** Runs a program in the repository with its output shown, and says whether it succeeded. */
export const run = (program, args, env = {}) =>
  spawnSync(program, args, {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...process.env, ...env },
  }).status === 0;

/** The same for a shell command that runs beside others, so its output is shown only if it fails. */
export const runAside = (command, env = {}) =>
  new Promise(resolve => {
    const options = {
      cwd: ROOT,
      env: { ...env, ...process.env },
      maxBuffer: Infinity,
    };
    exec(command, options, (error, stdout, stderr) => {
      if (error) {
        say(`FAILED ${command}\n${stdout}${stderr}`);
      }
      resolve(!error);
    });
  });
