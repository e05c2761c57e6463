import { createPrivateKey, createPublicKey, verify } from 'node:crypto';
import {
  getTicket,
  listKeys,
  ticketFace,
  type Ticket,
} from '@railticket/contract';
import { expect, it, onTestFinished } from 'vitest';
import { WORK_PASS, buyTicket } from '../../test/support/buy-ticket';
import type { Rider } from '../../test/support/client';
import { createDatabase } from '../../test/support/database';
import { describeOnDatabases } from '../../test/support/databases';
import { runCli } from '../../test/support/process';
import { startFlakyProvider } from '../../test/support/flaky-provider';
import { serverForSuite } from '../../test/support/server';
import { startTestServer } from '../../test/support/test-server';

async function verifies(rider: Rider, signed: Ticket['signed']) {
  const { keyId, payload, signature } = signed!;
  const key = (await rider.call(listKeys)).keys.find(({ id }) => id === keyId);
  if (!key) {
    return false;
  }
  const x = Buffer.from(key.publicKey, 'hex').toString('base64url');
  const publicKey = createPublicKey({
    format: 'jwk',
    key: { kty: 'OKP', crv: 'Ed25519', x },
  });
  return verify(
    null,
    Buffer.from(payload),
    publicKey,
    Buffer.from(signature, 'hex'),
  );
}

describeOnDatabases('signing keys', kind => {
  const server = serverForSuite(kind);
  const keys = (...args: string[]) =>
    runCli(['keys', ...args, '--database', server.context.settings.database]);
  const faceOf = ({ signed }: Ticket) =>
    ticketFace.parse(JSON.parse(signed!.payload));

  it('rotate under a running server, and old tickets verify until their key is withdrawn', async () => {
    const rider = await server.signUp();
    const before = await buyTicket(rider, WORK_PASS);
    const old = before.signed!;
    expect(faceOf(before)).toMatchObject({ number: before.number, demo: true });
    expect(
      await verifies(rider, {
        ...old,
        payload: old.payload.replace('山田', '川田'),
      }),
    ).toBe(false);
    expect(await keys('withdraw', old.keyId)).toMatchObject({ code: 1 });

    expect((await keys('rotate')).stdout).toMatch(
      new RegExp(`signs\n${old.keyId} .* verifies only`),
    );
    await server.context.dueWork.run();
    const after = await rider.call(getTicket, { params: { id: before.id } });
    expect(after.signed!.keyId).not.toBe(old.keyId);
    expect(faceOf(after).colours).toEqual(faceOf(before).colours);
    expect([
      await verifies(rider, old),
      await verifies(rider, after.signed),
    ]).toEqual([true, true]);

    expect(await keys('withdraw', old.keyId)).toMatchObject({ code: 0 });
    expect([
      await verifies(rider, old),
      await verifies(rider, after.signed),
    ]).toEqual([false, true]);
  });
});

it('keeps the keys of a real service encrypted, under a secret that can change', async () => {
  const [secret, next] = ['a'.repeat(32), 'b'.repeat(32)];
  const provider = await startFlakyProvider({ test: false });
  const { target: database, drop } = await createDatabase('sqlite');
  onTestFinished(provider.close);
  onTestFinished(drop);
  async function storedKeys(keySecret?: string) {
    const server = await startTestServer({
      database,
      keySecret,
      testControls: false,
      providerUrl: provider.url,
      smtpUrl: 'smtp://127.0.0.1:1',
      publicUrl: 'http://localhost',
    });
    return server.context.db
      .selectFrom('keys')
      .select('privateKey')
      .where('privateKey', 'is not', null)
      .execute()
      .finally(server.close);
  }
  const keys = (action: string, env: object) =>
    runCli(['keys', action, '--database', database], { ...env });

  await expect(storedKeys()).rejects.toThrow('needs RAILTICKET_KEY_SECRET');
  await storedKeys(secret);
  await expect(storedKeys(next)).rejects.toThrow('not the secret');
  expect(await keys('rotate', {})).toMatchObject({ code: 1 });
  expect(await keys('rotate', { RAILTICKET_KEY_SECRET: secret })).toMatchObject(
    { code: 0 },
  );
  expect(
    await keys('reseal', {
      RAILTICKET_KEY_SECRET: secret,
      RAILTICKET_NEW_KEY_SECRET: next,
    }),
  ).toMatchObject({ code: 0 });

  const stored = await storedKeys(next);
  expect(stored).toHaveLength(2);
  for (const { privateKey } of stored) {
    expect(() =>
      createPrivateKey({ key: privateKey!, passphrase: secret }),
    ).toThrow();
  }
});
