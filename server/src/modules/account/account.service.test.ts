import {
  deleteMe,
  getMe,
  getTicket,
  listLinks,
  updateMe,
} from '@railticket/contract';
import { expect, it } from 'vitest';
import {
  WORK_PASS,
  buyTicket,
  orderTicket,
} from '../../../test/support/buy-ticket';
import { describeOnDatabases } from '../../../test/support/databases';
import { serverForSuite } from '../../../test/support/server';

describeOnDatabases('the account', kind => {
  const server = serverForSuite(kind);

  it.each([
    ['髙橋 𠮷﨑', 'たかはし\u3000よしざき', 'タカハシ ヨシザキ'],
    ['後藤 \ufa19', 'ｺﾞﾄｳ ｼﾞﾝ', 'ゴトウ ジン'],
    ['김민수', '', ''],
    ['Иван Петров', '', ''],
    ["Zoë O'Neil-Smith", '', ''],
    ['<b>山田</b>"; --', 'ヤマダ', 'ヤマダ'],
  ])('keeps the name %s as typed', async (nameKanji, typed, nameKana) => {
    const rider = await server.signUp({ nameKanji, nameKana: typed });
    expect(await rider.call(getMe)).toMatchObject({ nameKanji, nameKana });
  });

  it('takes a Latin name with no reading sent', async () => {
    const rider = await server.signIn();
    const body = { nameKanji: 'Ann Lee', birthDate: '1990-01-01' };
    expect(await rider.call(updateMe, { body })).toMatchObject(body);
  });

  it.each([
    ['nameKanji', ' '],
    ['nameKanji', '\u200b'],
    ['nameKanji', '\u3164'],
    ['nameKanji', '...'],
    ['nameKanji', 'a'.repeat(61)],
    ['nameKanji', 'a\u0000b'],
    ['nameKanji', 'a\ud800'],
    ['nameKana', ''],
    ['nameKana', '山田'],
    ['birthDate', '2001-02-29'],
    ['birthDate', '2999-01-01'],
  ])('refuses %s %j and keeps the profile', async (path, value) => {
    const rider = await server.signUp();
    const body = { [path]: value, autoShowPass: true };
    expect(await rider.refusal(updateMe, { body })).toMatchObject({
      status: 400,
      details: { fields: [{ path }] },
    });
    expect(await rider.call(getMe)).toMatchObject(rider.user);
  });

  it("takes a birth date up to today in the railway's time zone", async () => {
    await server.setClock('2030-03-31T15:30:00Z');
    const rider = await server.signUp({ birthDate: '2030-04-01' });
    const body = { birthDate: '2030-04-02' };
    expect(await rider.refusal(updateMe, { body })).toMatchObject({
      status: 400,
    });
  });

  it('changes only what is sent, and nothing but the profile', async () => {
    const rider = await server.signUp();
    await rider.send('PATCH', '/me', {
      autoShowPass: true,
      email: 'other@example.com',
      id: crypto.randomUUID(),
    });
    expect(await rider.call(getMe)).toMatchObject({
      ...rider.user,
      autoShowPass: true,
    });
  });

  it('takes the same birth date again while a ticket is priced by it, and no other', async () => {
    const rider = await server.signUp({ birthDate: '2022-01-01' });
    await buyTicket(rider, { ...WORK_PASS, childCount: 1 });
    await rider.call(updateMe, { body: { birthDate: '2022-01-01' } });
    expect(
      await rider.refusal(updateMe, { body: { birthDate: '2022-01-02' } }),
    ).toMatchObject({ status: 422, code: 'birthDateLocked' });
  });

  it('is deleted with its sessions and links; the address then starts anew', async () => {
    const [rider, friend] = [await server.signUp(), await server.signUp()];
    const tablet = await server.signIn(rider.user.email);
    await server.link(friend, rider);
    await rider.call(deleteMe);

    expect(await tablet.refusal(getMe)).toMatchObject({
      status: 401,
      details: { reason: 'deleted' },
    });
    expect(await friend.call(listLinks)).toEqual({ links: [] });
    const { user } = await server.signIn(rider.user.email);
    expect(user.id).not.toBe(rider.user.id);
    expect(user.nameKanji).toBeNull();
  });

  it('loses nothing when a step refuses the deletion', async () => {
    const rider = await server.signUp();
    await buyTicket(rider, WORK_PASS);
    const unpaid = await orderTicket(rider);
    expect(await rider.refusal(deleteMe)).toMatchObject({
      status: 422,
      code: 'activePassExists',
    });
    expect(await rider.call(getMe)).toMatchObject(rider.user);
    expect(await rider.call(getTicket, { params: unpaid })).toEqual(unpaid);
  });
});
