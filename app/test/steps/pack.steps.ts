import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { writePack, type Edit } from '../../../server/test/support/pack-files';
import { startStandIn, type StandIn } from '../stand-in';

const SAMPLE_PACK = join(__dirname, '../../../networks/shikoku');

const folders: string[] = [];
afterAll(() => folders.forEach(folder => rmSync(folder, { recursive: true })));

/**
 * Swaps the server for an empty one whose data is on disk. The function that it
 * gives back restarts that with edits to its network pack, by file.
 */
export async function makeRestartable(server: StandIn) {
  const folder = mkdtempSync(join(tmpdir(), 'service-'));
  folders.push(folder);
  const network = join(folder, 'network');
  const database = join(folder, 'service.db');

  async function restart(edits: Record<string, Edit>) {
    await server.kill();
    writePack(SAMPLE_PACK, network, edits);
    Object.assign(server, await startStandIn({ database, network }));
  }
  await restart({});
  return restart;
}
