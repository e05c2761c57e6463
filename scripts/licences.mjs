import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './sources.mjs';

const PACKAGE_DIR = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

function notice(dir) {
  const read = file => readFileSync(join(ROOT, dir, file), 'utf8');
  const { name, version, license } = JSON.parse(read('package.json'));
  const texts = readdirSync(join(ROOT, dir))
    .filter(file => /^(licen[cs]e|notice)/i.test(file))
    .map(read);
  return [`## ${name} ${version} (${license})`, ...texts].join('\n\n');
}

/** The licences of the packages that these bundled files come from. */
export function licencesOf(files) {
  const dirs = new Set(
    files.flatMap(file => PACKAGE_DIR.exec(file)?.[0] ?? []),
  );
  return [...dirs].sort().map(notice).join('\n\n');
}
