import { updateMe } from '@railticket/contract';
import { beforeAll, expect, it } from 'vitest';
import { buyTicket } from '../../../../test/support/buy-ticket';
import { clerkOf, type Clerk } from '../../../../test/support/clerk';
import { describeOnDatabases } from '../../../../test/support/databases';
import { toFullWidth } from '../../../../test/support/full-width';
import { serverForSuite } from '../../../../test/support/server';

const RIDERS = [
  ['髙橋 一郎', 'タカハシ イチロウ', '1970-01-02', 'ichiro_t@example.com'],
  ['佐藤花子', 'サトウ ハナコ', '1985-06-15', 'hana@example.com'],
  ['伊藤 梅子', 'イトウ ウメコ', '1990-12-01', 'ume.hana@example.com'],
  ['林 さくら', 'ハヤシ サクラ', '2001-03-04', 'ichiroxt@example.com'],
  ['小林 修', 'コバヤシ オサム', '1985-06-15', 'osamu@example.org'],
  ['José O’Brien', '', '1999-09-09', 'visitor@example.org'],
] as const;

describeOnDatabases('finding a rider', kind => {
  const server = serverForSuite(kind, { deskPort: 0 });
  let clerk: Clerk;
  const search = (query: string) =>
    clerk.get(`/?q=${encodeURIComponent(query)}`);
  const namesFound = async (query: string) =>
    [
      ...(await search(query)).body.matchAll(/href="\/riders\/[^"]+">([^<]+)/g),
    ].map(([, name]) => name);

  beforeAll(async () => {
    for (const [nameKanji, nameKana, birthDate, email] of RIDERS) {
      const rider = await server.signIn(email);
      await rider.call(updateMe, { body: { nameKanji, nameKana, birthDate } });
    }
    clerk = await clerkOf(server);
  });

  it.each<[string, string[]]>([
    ['高橋', ['髙橋 一郎']],
    ['高橋一郎様', ['髙橋 一郎']],
    ['たかはしさん', ['髙橋 一郎']],
    ['ﾀｶﾊｼ ｲﾁﾛｰ', ['髙橋 一郎']],
    ['Mr. Ichiro Takahasi', ['髙橋 一郎']],
    ['佐藤　花子', ['佐藤花子']],
    ['佐藤はなこ', ['佐藤花子']],
    ['Satoh', ['佐藤花子']],
    ['umeko', ['伊藤 梅子']],
    ['いとううめこ', ['伊藤 梅子']],
    ['林', ['林 さくら', '小林 修']],
    ['林 1985/6/15', ['小林 修']],
    ['1985年6月15日', ['小林 修', '佐藤花子']],
    ['19991209', []],
    ["jose o'brien", ['José O’Brien']],
    ['Hana <ＨＡＮＡ＠example.com>', ['佐藤花子']],
    ['mailto:osamu @ example.org', ['小林 修']],
    ['ichiro_t@', ['髙橋 一郎']],
    ['visitor', ['José O’Brien']],
    ['%', []],
    ['鈴木', []],
  ])('%s', async (query, names) => {
    expect(await namesFound(query)).toEqual(names);
  });

  it('puts a whole name first, though a full page of newer riders have it in theirs', async () => {
    await server.signUp({ nameKanji: '森 一', nameKana: 'モリ ハジメ' });
    const { db, clock } = server.context;
    const others = Array.from({ length: 60 }, (_, index) => ({
      id: `other-${index}`,
      email: `other-${index}@example.com`,
      nameKanji: '大森 一',
      autoShowPass: 0,
      createdAt: clock.now() + 1,
    }));
    await db.insertInto('users').values(others).execute();
    expect(await namesFound('森')).toEqual([
      '森 一',
      ...Array(49).fill('大森 一'),
    ]);
    expect((await search('森')).text).toContain('These are the first 50');
  });

  it('follows a change of name at once', async () => {
    const rider = await server.signUp({
      nameKanji: '旧姓 光',
      nameKana: 'キュウセイ ヒカリ',
    });
    expect(await namesFound('旧姓')).toHaveLength(1);
    await rider.call(updateMe, {
      body: { nameKanji: '新姓 光', nameKana: 'シンセイ ヒカリ' },
    });
    expect([await namesFound('旧姓'), await namesFound('しんせい')]).toEqual([
      [],
      ['新姓 光'],
    ]);
  });

  it("opens the owner's page by a ticket's number, however it is grouped", async () => {
    const rider = await server.signUp();
    const { number } = await buyTicket(rider);
    const groups = number.match(/\d{4}/g)!;
    for (const typed of [
      number,
      `No. ${groups.join(' ')}`,
      groups.map(toFullWidth).join('ー'),
    ]) {
      expect((await search(typed)).location).toBe(
        `/riders/${rider.user.id}?ticket=${number}`,
      );
    }
    expect((await search('0000 0000 0000')).text).toContain('Nobody matches');
  });
});
