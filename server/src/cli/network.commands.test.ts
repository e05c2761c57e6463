import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { editedPack } from '../../test/support/pack-copy';
import { SHORT_LINE, pairFares } from '../../test/support/pack-edits';
import { runCli } from '../../test/support/process';
import { SAMPLE_NETWORK_DIR } from '../core/paths';

const REVISED = {
  'revisions/2030-04-01/fares.csv': (text: string) =>
    text.replace('main,100,2010', 'main,100,201'),
};

describe('network check', () => {
  it('prints the counts of the sample, and no doubt', async () => {
    expect(
      await runCli(['network', 'check', SAMPLE_NETWORK_DIR]),
    ).toMatchObject({
      code: 0,
      stdout: expect.stringMatching(
        /^299 stations, 14 lines, 963\.0 km(\n {2}.*){3}$/,
      ),
    });
  });

  it('prints its doubts and succeeds', async () => {
    const dir = editedPack(REVISED);
    const { code, stdout } = await runCli(['network', 'check', dir]);
    expect(code).toBe(0);
    expect(stdout).toMatch(
      /2 doubts:\nrevisions\/2030-04-01\/fares\.csv, row 17: adult_yen falls.*\nrevisions\/2030-04-01: the one-way fare changes/,
    );
  });

  it('prints every fault and fails', async () => {
    const dir = editedPack({
      'fares.csv': text => text.replace('240', 'free'),
      'areas.csv': () => null,
    });
    const { code, stdout } = await runCli(['network', 'check', dir]);
    expect(code).toBe(1);
    expect(stdout).toMatch(
      /2 faults:\nareas\.csv: the file is missing\nfares\.csv, row 3: adult_yen "free"/,
    );
  });
});

it('network fares prints each route of each section, as on the given day', async () => {
  const dir = editedPack({
    ...SHORT_LINE,
    'revisions/2030-04-01/pair_fares.csv': pairFares('c,a,oneway,390,200'),
  });
  async function table(on: string) {
    const { stdout } = await runCli(['network', 'fares', dir, '--on', on]);
    return Papa.parse<Record<string, string>>(stdout, { header: true }).data;
  }
  expect(await table('2030-03-31')).toMatchObject([
    {
      origin: '甲',
      dest: '乙',
      km: '3',
      oneway_yen: '190',
      express_yen: '450',
      commuter_work_1: '5910',
    },
    { origin: '甲', dest: '丙', oneway_yen: '400', express_yen: '' },
  ]);
  expect((await table('2030/4/1'))[1]).toMatchObject({
    oneway_yen: '390',
    oneway_child_yen: '190',
    oneway_partner_yen: '200',
  });
});

describe('fare', () => {
  it('prices a purchase on the given day, and refuses a day that is none', async () => {
    const fare = ['fare', '松山', '宇和島', '--network', editedPack(REVISED)];
    const [before, after, never] = await Promise.all(
      ['2030-03-31', '2030年4月1日', '2030-02-30'].map(day =>
        runCli([...fare, '--on', day]),
      ),
    );
    expect(before?.stdout).toContain('¥2,010, child');
    expect(after?.stdout).toContain('¥201, child');
    expect(never).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('"2030-02-30" is not a date'),
    });
  });

  it('prints each route with its prices, by name and reading', async () => {
    const { code, stdout } = await runCli(['fare', '松山', 'ウワジマ']);
    expect(code).toBe(0);
    expect(stdout).toMatch(
      /96\.9 km via 内子.*¥2,010, child ¥1,000.*¥62,510.*103\.2 km via 伊予長浜.*¥2,310.*noExpressService.*passLimitExceeded/s,
    );
  });

  it('prints the refusal and fails', async () => {
    expect(await runCli(['fare', 'gomen', 'nahari'])).toMatchObject({
      code: 1,
      stdout: expect.stringContaining('partnerOnlySection'),
    });
  });

  it('does not guess between namesakes', async () => {
    const dir = editedPack({
      'stations.csv': text => text.replace('鬼無', '香西'),
    });
    expect(
      await runCli(['fare', '香西', 'kochi', '--network', dir]),
    ).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('香西 (kinashi), 香西 (kozai)'),
    });
  });
});
