import { readdir } from 'node:fs/promises';
import { resolve } from 'node:path';
import type { FastifyInstance } from 'fastify';

const STYLE_SHEET = /^fonts-[\w-]+\.css$/;

/**
 * Serves Noto Sans JP from the app's browser build, and answers with the path of its style
 * sheet. Without that build, the desk is set in the computer's own fonts.
 */
export async function serveTypeface(http: FastifyInstance, webBuild: string) {
  const root = resolve(webBuild, 'assets');
  const files = await readdir(root).catch(() => []);
  const sheet = files.find(name => STYLE_SHEET.test(name));
  if (!sheet) {
    return undefined;
  }
  await http.register(import('@fastify/static'), {
    root,
    prefix: '/assets/',
    allowedPath: path => path === `/${sheet}` || path.endsWith('.woff2'),
    maxAge: '1y',
    immutable: true,
  });
  return `/assets/${sheet}`;
}
