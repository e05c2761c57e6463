import cors from '@fastify/cors';
import formbody from '@fastify/formbody';
import { cardDetails, type CardDetails } from '@railticket/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import { chargeOrder, refundOrder } from '../core/provider/provider.schema';
import { APPROVAL_PAGE_POLICY, approvalPage } from './approval-page.util';
import { cardForm } from './card-form.schema';
import {
  migrateLedger,
  type ChargeRow,
  type LedgerDb,
} from './ledger.repository';
import { chargeOf, createLedger } from './ledger.service';
import { Rejection, found, sendFailure } from './rejection.util';
import { cardOfNumber, hasExpired, tokenised } from './test-card.constant';

const key = z.string().regex(/^[\w-]{1,100}$/);
const byKey = z.object({ key });
const byRefundKey = z.object({ key, refundKey: key });
const savedCard = z.object({ token: z.string().max(200) });
const pageAnswer = z.union([
  z.object({ approve: z.union([z.boolean(), z.stringbool()]) }),
  z.object({ cancel: z.literal('true') }),
  z.record(cardForm.keyof(), z.string().max(100)),
]);
const ledgerQuery = z
  .object({ cursor: key, limit: z.coerce.number().int().positive() })
  .partial();

function tokenise({ number, expiryYear, expiryMonth }: CardDetails) {
  const card = cardOfNumber(number);
  if (!card) {
    throw new Rejection(422, 'refused', 'Only the test cards work here');
  }
  if (hasExpired(expiryYear, expiryMonth)) {
    throw new Rejection(422, 'refused', 'The card has expired');
  }
  return tokenised(card);
}

const sendPage = (reply: FastifyReply, page: string) =>
  reply
    .header('content-security-policy', APPROVAL_PAGE_POLICY)
    .header('cache-control', 'no-store')
    .type('text/html; charset=utf-8')
    .send(page);

export interface Manner {
  /** With `page` it names no `tokenUrl`. Its card page works either way. */
  cardEntry?: 'token' | 'page';
  /** As where 3-D Secure is required of every card. */
  approveEveryCard?: boolean;
}

/** The test provider, as a Fastify plugin. */
export async function testProvider(
  http: FastifyInstance,
  { db, cardEntry, approveEveryCard }: Manner & { db: LedgerDb },
) {
  await migrateLedger(db);
  const ledger = createLedger(db, { approveEveryCard });
  const baseUrl = ({ protocol, host }: FastifyRequest) =>
    `${protocol}://${host}${http.prefix}`;
  const keyOf = (request: FastifyRequest) => byKey.parse(request.params).key;
  const answer = (request: FastifyRequest, row: ChargeRow | undefined) =>
    chargeOf(found(row), baseUrl(request));

  http.setErrorHandler(sendFailure);

  http.get('/info', request => ({
    test: true,
    protocol: 2,
    tokenUrl: cardEntry === 'page' ? undefined : `${baseUrl(request)}/tokens`,
  }));

  http.put('/charges/:key', async (request, reply) => {
    const order = chargeOrder.parse(request.body);
    const { row, losesReply } = await ledger.charge(keyOf(request), order);
    if (losesReply) {
      reply.hijack().raw.destroy();
    }
    return answer(request, row);
  });

  http.get('/charges/:key', async request =>
    answer(request, await ledger.find(keyOf(request))),
  );

  http.post('/charges/:key/close', async request =>
    answer(request, await ledger.closeUnused(keyOf(request))),
  );

  http.post('/charges/:key/cancel', async request =>
    answer(request, await ledger.cancel(keyOf(request))),
  );

  http.put('/charges/:key/refunds/:refundKey', async request => {
    const keys = byRefundKey.parse(request.params);
    const { amountYen } = refundOrder.parse(request.body);
    const isMade = await ledger.refund(keys.key, keys.refundKey, amountYen);
    const charge = answer(request, await ledger.find(keys.key));
    if (!isMade) {
      throw new Rejection(
        409,
        'refundRefused',
        'The charge has less than that left',
      );
    }
    return charge;
  });

  http.post('/cards/remove', async request => {
    await ledger.removeCard(savedCard.parse(request.body).token);
    return {};
  });

  http.get('/ledger', request => {
    const { cursor, limit } = ledgerQuery.parse(request.query);
    return ledger.page(cursor, limit);
  });

  await http.register(async tokens => {
    await tokens.register(cors);
    tokens.post('/tokens', request =>
      tokenise(cardDetails.parse(request.body)),
    );
  });

  await http.register(async approvals => {
    await approvals.register(formbody);
    approvals.get('/approvals/:key', async (request, reply) =>
      sendPage(reply, approvalPage(found(await ledger.find(keyOf(request))))),
    );
    approvals.post('/approvals/:key', async (request, reply) => {
      const sent = pageAnswer.parse(request.body);
      let row = found(await ledger.find(keyOf(request)));
      if ('approve' in sent) {
        row = found(await ledger.decide(row.key, sent.approve));
      } else if ('cancel' in sent) {
        row = found(await ledger.cancel(row.key));
      } else {
        const { data, error } = cardForm.safeParse(sent);
        if (error) {
          const wrong = error.issues.map(({ path }) => path[0]);
          return sendPage(reply.code(422), approvalPage(row, { sent, wrong }));
        }
        row = found(
          await ledger.enterCard(row.key, cardOfNumber(data.number)!),
        );
      }
      return request.headers.accept?.includes('text/html')
        ? reply.redirect(row.key, 303)
        : answer(request, row);
    });
  });
}
