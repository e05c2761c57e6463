import type { Call, ReplyOf, User } from '@railticket/contract';
import { RefusalError } from '@railticket/rules';
import { Registry } from 'prom-client';
import type { Context } from '../../src/core/context';
import type { Sweep } from '../../src/core/due-work';
import type { PaymentProvider } from '../../src/core/provider/provider.schema';
import { createPaymentModule } from '../../src/modules/payment/payment.module';
import { createSalesService } from '../../src/modules/sales/sales.service';
import { activePassesOf } from '../../src/modules/ticket/active-pass.service';
import { createTicketModule } from '../../src/modules/ticket/ticket.module';
import type { Args } from '../support/client';
import type { TestServer } from '../support/test-server';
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

export type Answer<C extends Call> = { reply: ReplyOf<C> } | { code: string };
type Handler = (input: object) => Promise<unknown>;

/** The real ticket and payment modules, with nothing in memory from an earlier life. */
function boot({ world, server, databases, provider, sabotage, ...site }: Site) {
  const life = createProcess(world, site.crashPoints, sabotage.sql ?? String);
  const handlers = new Map<Call, Handler>();
  const sweeps: Sweep[] = [];
  const report = (error: unknown) =>
    void (error instanceof Crash || site.errors.push(error));
  const context = {
    ...server.context,
    db: databases.behind(life.gate),
    clock: { now: world.now },
    metrics: new Registry(),
    log: { warn() {}, error: ({ err }: { err: unknown }) => report(err) },
    publicUrl: () => 'https://railway.invalid',
    mount: (call: Call, handler: Handler) => handlers.set(call, handler),
    dueWork: { register: (_: string, sweep: Sweep) => sweeps.push(sweep) },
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
    const { network, links } = server.modules;
    const accounts = {
      ...server.modules.accounts,
      onDelete() {},
      onBirthDateChange() {},
    };
    const needs = { network, links, accounts };
    const sales = createSalesService(context, { ...needs, activePassesOf });
    const tickets = await createTicketModule(context, { ...needs, sales });
    createPaymentModule(context, { network, tickets, provider: gated });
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

  return {
    handle: <C extends Call>(call: C, user: User, args: Args<C>) =>
      work(
        `${call.method} ${call.path}`,
        async ({ handlers }): Promise<Answer<C>> => {
          try {
            const reply = await handlers.get(call)!({ user, ...args });
            return { reply: reply as ReplyOf<C> };
          } catch (error) {
            if (error instanceof RefusalError) {
              return { code: error.code };
            }
            throw error;
          }
        },
      ),

    sweep: () =>
      work('sweep', async ({ sweeps }) => {
        for (const sweep of sweeps) {
          while (await sweep()) {
            site.world.count('full sweep batches');
          }
        }
      }),
  };
}

export type Node = ReturnType<typeof createNode>;
