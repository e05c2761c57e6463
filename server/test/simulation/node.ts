import type { Call, ReplyOf } from '@railticket/contract';
import { RefusalError } from '@railticket/rules';
import { Registry } from 'prom-client';
import type { Context } from '../../src/core/context';
import { createPool, type Backlog, type Sweep } from '../../src/core/due-work';
import type { PaymentProvider } from '../../src/core/provider/provider.schema';
import { createDisruptionModule } from '../../src/modules/disruption/disruption.module';
import {
  createOrderModule,
  type Orders,
} from '../../src/modules/order/order.module';
import { createPaymentModule } from '../../src/modules/payment/payment.module';
import { createSalesService } from '../../src/modules/sales/sales.service';
import { createTicketModule } from '../../src/modules/ticket/ticket.module';
import type { Args } from '../support/client';
import type { TestServer } from '../support/test-server';
import type { Person } from './caller';
import type { GatedDatabases } from './gated-database';
import { Crash, createProcess } from './process';
import type { World } from './world';

/** A safeguard taken away from outside, to show that the simulation notices. */
export interface Sabotage {
  sql?(sql: string): string;
  provider?(provider: PaymentProvider): PaymentProvider;
}

export interface Site {
  world: World;
  /** Lends its settings and its network. */
  server: TestServer;
  databases: GatedDatabases;
  provider: PaymentProvider;
  sabotage: Sabotage;
  crashPoints: Set<string>;
  /** Collects errors that are neither a refusal nor a crash. */
  errors: unknown[];
}

export type Answer<Reply> = { reply: Reply } | { code: string };
type Handler = (input: object) => Promise<unknown>;

const REQUEST = { headers: {}, ip: '127.0.0.1' };
const NEVER_STOPS = new AbortController().signal;

const isCrash = (error: unknown) =>
  error instanceof Crash || (error as Error).cause instanceof Crash;

/** The real order, ticket and payment modules, with nothing in memory from an earlier life. */
function boot({ world, server, databases, provider, sabotage, ...site }: Site) {
  const life = createProcess(world, site.crashPoints, sabotage.sql ?? String);
  const handlers = new Map<Call, Handler>();
  const sweeps: (Sweep | Backlog)[] = [];
  const report = (error: unknown) =>
    void (isCrash(error) || site.errors.push(error));
  const context = {
    ...server.context,
    db: databases.behind(life.gate),
    clock: { now: world.now },
    metrics: new Registry(),
    log: { warn() {}, error: ({ err }: { err: unknown }) => report(err) },
    publicUrl: () => 'https://railway.invalid',
    mount: (call: Call, handler: Handler) => handlers.set(call, handler),
    dueWork: {
      register: (_: string, sweep: Sweep | Backlog) => sweeps.push(sweep),
    },
  } as unknown as Context;

  const direct = sabotage.provider?.(provider) ?? provider;
  const gated = new Proxy(direct, {
    get:
      (_, name: keyof PaymentProvider) =>
      (...args: unknown[]) =>
        life.gate.step(`provider ${name}`, () =>
          Reflect.apply(direct[name], direct, args),
        ),
  });

  const ready = life.run('start', async () => {
    const { network, links, accounts } = server.modules;
    const sales = createSalesService(context, {
      network,
      links,
      accounts,
    });
    const disruptions = await createDisruptionModule(context, network);
    const needs = {
      network,
      accounts,
      links,
      sales,
      disruptions,
      provider: gated,
    };
    const orders = await createOrderModule(context, needs);
    await createTicketModule(context, { ...needs, orders });
    createPaymentModule(context, { ...needs, orders });
    return orders;
  });
  return { life, ready, handlers, sweeps, report };
}

/** A server node that starts again whenever it is found dead. */
export function createNode(site: Site) {
  let running: ReturnType<typeof boot> | undefined;

  /** Undefined where the node dies before it has answered. */
  async function work<Result>(
    name: string,
    task: (booted: ReturnType<typeof boot>) => Promise<Result>,
  ) {
    const booted = running?.life.isAlive() ? running : (running = boot(site));
    try {
      await booted.ready;
      const result = await booted.life.run(name, () => task(booted));
      return booted.life.isAlive() ? result : undefined;
    } catch (error) {
      return booted.report(error);
    }
  }

  const answer = <Reply>(
    name: string,
    task: (booted: ReturnType<typeof boot>) => Promise<Reply>,
  ) =>
    work(name, async (booted): Promise<Answer<Reply>> => {
      try {
        return { reply: await task(booted) };
      } catch (error) {
        if (error instanceof RefusalError) {
          return { code: error.code };
        }
        throw error;
      }
    });

  return {
    handle: <C extends Call>(call: C, person: Person, args: Args<C>) =>
      answer(
        `${call.method} ${call.path}`,
        ({ handlers }) =>
          handlers.get(call)!({
            ...person,
            ...args,
            request: REQUEST,
          }) as Promise<ReplyOf<C>>,
      ),

    atDesk: <Reply>(name: string, task: (orders: Orders) => Promise<Reply>) =>
      answer(name, async ({ ready }) => task(await ready)),

    sweep: () =>
      work('sweep', async ({ sweeps, report }) => {
        for (const sweep of sweeps) {
          if (typeof sweep === 'function') {
            await sweep(NEVER_STOPS);
          } else {
            const pool = createPool(sweep, report);
            while (await pool.sweep(NEVER_STOPS)) {
              site.world.count('full sweep batches');
            }
            await pool.finished();
          }
        }
      }),
  };
}

export type Node = ReturnType<typeof createNode>;
