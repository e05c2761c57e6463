import { describe, expect, it } from 'vitest';
import { editedPack } from '../../test/support/pack-copy';
import { runCli } from '../../test/support/process';
import { SAMPLE_NETWORK_DIR } from '../core/paths';

describe('network check', () => {
  it('prints the counts of a sound pack', async () => {
    expect(
      await runCli(['network', 'check', SAMPLE_NETWORK_DIR]),
    ).toMatchObject({
      code: 0,
      stdout: expect.stringMatching(/^299 stations, 14 lines, 963\.0 km\n/),
    });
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

describe('fare', () => {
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
