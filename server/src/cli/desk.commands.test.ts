import { describe, expect, it, onTestFinished } from 'vitest';
import { buyTicket } from '../../test/support/buy-ticket';
import { CLERK, clerkOf } from '../../test/support/clerk';
import { createDatabase } from '../../test/support/database';
import { describeOnDatabases } from '../../test/support/databases';
import { editedPack } from '../../test/support/pack-copy';
import { runCli } from '../../test/support/process';
import { serverForSuite } from '../../test/support/server';
import { startTestServer } from '../../test/support/test-server';
import { listStaff } from '../modules/desk/staff/staff.repository';

describe('the commands of the desk', () => {
  const server = serverForSuite('sqlite', { deskPort: 0 });
  const run = (...args: string[]) =>
    runCli([...args, '--database', server.context.settings.database]);

  it('add, list and remove staff, which ends their sign-ins', async () => {
    expect(await run('staff', 'add', CLERK.toUpperCase())).toMatchObject({
      code: 0,
    });
    expect(await run('staff', 'list')).toMatchObject({
      code: 0,
      stdout: CLERK,
    });
    const clerk = await clerkOf(server);
    expect(await run('staff', 'remove', CLERK)).toMatchObject({ code: 0 });
    expect((await clerk.get('/')).location).toBe('/sign-in');
    expect(
      await Promise.all([
        run('staff', 'remove', CLERK),
        run('staff', 'add', 'nobody'),
      ]),
    ).toMatchObject([
      { code: 1, stderr: `${CLERK} is not on the staff list.` },
      { code: 1, stderr: 'nobody is not an email address.' },
    ]);
  });

  it('report the sales that the desk downloads', async () => {
    await server.setClock('2030-04-01T08:00+09:00');
    const { number } = await buyTicket(await server.signUp());
    const [report, backwards] = await Promise.all([
      run('report', 'sales', '--from', '2030-04-01', '--to', '2030-04-01'),
      run('report', 'sales', '--from', '2030-04-02', '--to', '2030-04-01'),
    ]);
    expect(report.stdout).toContain(
      `${number},sale,oneway,partner,1080,98,10,card`,
    );
    const { body } = await (
      await clerkOf(server)
    ).get('/books.csv?from=2030-04-01&to=2030-04-01');
    expect(report.stdout.split('\n')).toEqual(body.trimEnd().split('\r\n'));
    expect(backwards).toMatchObject({
      code: 1,
      stdout: '',
      stderr: expect.stringContaining('no later than'),
    });
  });
});

describeOnDatabases('a new railway in another time zone', kind => {
  it('names its staff before the first start, and reports its own days from the database alone', async () => {
    const { target: database, drop } = await createDatabase(kind);
    onTestFinished(drop);
    const run = (line: string) =>
      runCli([...line.split(' '), '--database', database]);
    expect((await run(`staff add ${CLERK}`)).stdout).toContain('new database');

    const network = editedPack({
      'network.json': text => text.replace('Asia/Tokyo', 'Europe/Lisbon'),
    });
    const server = await startTestServer({ database, network });
    onTestFinished(server.close);
    expect(await listStaff(server.context.db)).toEqual([CLERK]);
    await server.setClock('2030-04-30T23:30+01:00');
    await buyTicket(await server.signUp());
    const { stdout } = await run(
      'report sales --from 2030-04-30 --to 2030-04-30',
    );
    expect(stdout).toMatch(
      /^2030-04-30,23:30.*,partner,1080,.*連絡サンプル鉄道/m,
    );
  });
});
