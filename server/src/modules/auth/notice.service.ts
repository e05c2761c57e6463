import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '../../core/clock';
import type { Context } from '../../core/context';
import { forgetExpired } from '../../core/database/forget-expired';
import type { Db } from '../../core/database/tables';
import type { NoticeRow } from '../../core/database/tables/account.tables';
import type { Mail } from '../../core/mail';
import type { Post } from './post.service';

const RETRY_AFTER_MS = 10 * MINUTE_MS;
const GIVE_UP_AFTER_MS = 3 * DAY_MS;
const BATCH = 20;

/** Mails that nobody waits for. They are stored with the change that they tell of, and retried. */
export function createNotices({ db, clock }: Context, post: Post) {
  /** Books the next try first, so that one node sends it and a crash only delays it. */
  async function claim({ id, dueAt }: NoticeRow) {
    const claimed = await db
      .updateTable('notices')
      .set({ dueAt: clock.now() + RETRY_AFTER_MS })
      .where('id', '=', id)
      .where('dueAt', '=', dueAt)
      .returning('id')
      .execute();
    return claimed.length > 0;
  }

  async function send({ id, mail: stored }: NoticeRow) {
    const mail = JSON.parse(stored) as Mail;
    await post(mail, `Mail to ${mail.to}: ${mail.subject}`);
    await db.deleteFrom('notices').where('id', '=', id).execute();
  }

  return {
    async queue(trx: Db, userId: string, mail: Mail) {
      const now = clock.now();
      await trx
        .insertInto('notices')
        .values({
          id: randomUUID(),
          userId,
          mail: JSON.stringify(mail),
          dueAt: now,
          expiresAt: now + GIVE_UP_AFTER_MS,
        })
        .execute();
    },

    async sendDue() {
      const due = await db
        .selectFrom('notices')
        .selectAll()
        .where('dueAt', '<=', clock.now())
        .orderBy('dueAt')
        .limit(BATCH)
        .execute();
      for (const notice of due) {
        if (await claim(notice)) {
          // Not awaited, or a slow mail server would hold up the sweeps of money. The mailer logs failures.
          send(notice).catch(() => {});
        }
      }
      if (due.length > 0) {
        await forgetExpired(db, { table: 'notices', key: 'id' }, clock.now());
      }
    },
  };
}
export type Notices = ReturnType<typeof createNotices>;
