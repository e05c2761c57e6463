import { expect, it, onTestFinished } from 'vitest';
import { createDatabase } from '../../../test/support/database';
import { describeOnDatabases } from '../../../test/support/databases';
import { editedPack, type Edit } from '../../../test/support/pack-copy';
import { SHORT_LINE } from '../../../test/support/pack-edits';
import {
  startTestServer,
  type TestServer,
} from '../../../test/support/test-server';

async function differingNodes({ context, metricsUrl }: TestServer) {
  await context.dueWork.run();
  const metrics = await (await fetch(`${metricsUrl}/metrics`)).text();
  return /^railticket_network_pack_differing_nodes (\d+)$/m.exec(metrics)?.[1];
}

describeOnDatabases('nodes with different packs', kind => {
  it('say so once, and from which day, until the odd one stops', async () => {
    const database = await createDatabase(kind);
    onTestFinished(database.drop);
    async function nodeWith(edits: Record<string, Edit>) {
      const network = editedPack({ ...SHORT_LINE, ...edits });
      const node = await startTestServer({
        database: database.target,
        network,
        metricsPort: 0,
      });
      onTestFinished(node.close);
      await node.context.dueWork.run();
      return node;
    }

    const one = await nodeWith({});
    await nodeWith({ 'fares.csv': text => text.replaceAll('\n', '\r\n') });
    expect(await differingNodes(one)).toBe('0');

    const odd = await nodeWith({
      'revisions/2099-04-01/fares.csv': text => text.replace('190', '200'),
    });
    expect([await differingNodes(one), await differingNodes(odd)]).toEqual([
      '1',
      '2',
    ]);
    await odd.close();
    expect(await differingNodes(one)).toBe('0');
    expect(
      one.logged.filter(line => line.includes('different network pack')),
    ).toEqual([expect.stringContaining('"from":"2099-04-01"')]);
  });
});
