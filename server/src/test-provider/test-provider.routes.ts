import cors from '@fastify/cors';
import formbody from '@fastify/formbody';
import { cardDetails, type CardDetails } from '@railticket/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import { chargeOrder, refundOrder } from '../core/provider/provider.schema';
import { APPROVAL_PAGE_POLICY, approvalPage } from './approval-page.util';
import {
  migrateLedger,
  type ChargeRow,
  type LedgerDb,
} from './ledger.repository';
import { chargeOf, createLedger } from './ledger.service';
import { TEST_CARDS, tokenised } from './test-card.constant';

const key = z.string().regex(/^[\w-]{1,100}$/);
const byKey = z.object({ key });
const byRefundKey = z.object({ key, refundKey: key });
const decision = z.object({ approve: z.union([z.boolean(), z.stringbool()]) });
const ledgerQuery = z
  .object({ cursor: key, limit: z.coerce.number().int().positive() })
  .partial();

class Rejection extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    why: string,
  ) {
    super(why);
  }
}

function found(row: ChargeRow | undefined) {
  if (!row) {
    throw new Rejection(404, 'chargeNotFound', 'No charge has this key');
  }
  return row;
}

function sendFailure(
  error: Error,
  _request: FastifyRequest,
  reply: FastifyReply,
) {
  const rejection =
    error instanceof z.ZodError
      ? new Rejection(400, 'invalidRequest', z.prettifyError(error))
      : error;
  if (!(rejection instanceof Rejection)) {
    throw error;
  }
  const { statusCode, code, message } = rejection;
  reply.code(statusCode).send({ error: { code, message } });
}

function tokenise({ number, expiryYear, expiryMonth }: CardDetails) {
  const card = TEST_CARDS.find(testCard => testCard.number === number);
  if (!card) {
    throw new Rejection(422, 'refused', 'Only the test cards work here');
  }
  if (Date.UTC(expiryYear, expiryMonth) <= Date.now()) {
    throw new Rejection(422, 'refused', 'The card has expired');
  }
  return tokenised(card);
}

/** The test provider, as a Fastify plugin. */
export async function testProvider(
  http: FastifyInstance,
  { db }: { db: LedgerDb },
) {
  await migrateLedger(db);
  const ledger = createLedger(db);
  const baseUrl = ({ protocol, host }: FastifyRequest) =>
    `${protocol}://${host}${http.prefix}`;
  const keyOf = (request: FastifyRequest) => byKey.parse(request.params).key;
  const answer = (request: FastifyRequest, row: ChargeRow | undefined) =>
    chargeOf(found(row), baseUrl(request));

  http.setErrorHandler(sendFailure);

  http.get('/info', request => ({
    test: true,
    tokenUrl: `${baseUrl(request)}/tokens`,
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
    answer(request, await ledger.decide(keyOf(request), false)),
  );

  http.put('/charges/:key/refunds/:refundKey', async request => {
    const keys = byRefundKey.parse(request.params);
    const { amountYen } = refundOrder.parse(request.body);
    const isMade = await ledger.refund(keys.key, keys.refundKey, amountYen);
    const charge = answer(request, await ledger.find(keys.key));
    if (!isMade) {
      throw new Rejection(
        409,
        'conflict',
        'The charge has less than that left',
      );
    }
    return charge;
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
    approvals.get('/approvals/:key', async (request, reply) => {
      const page = approvalPage(found(await ledger.find(keyOf(request))));
      return reply
        .header('content-security-policy', APPROVAL_PAGE_POLICY)
        .header('cache-control', 'no-store')
        .type('text/html; charset=utf-8')
        .send(page);
    });
    approvals.post('/approvals/:key', async (request, reply) => {
      const { approve } = decision.parse(request.body);
      const row = found(await ledger.decide(keyOf(request), approve));
      return request.headers.accept?.includes('text/html')
        ? reply.redirect(row.key, 303)
        : answer(request, row);
    });
  });
}
