import type { Call, User } from '@railticket/contract';
import type { CallerSession } from '../../src/core/http/mount';
import type { Orders } from '../../src/modules/order/order.module';
import type { Args } from '../support/client';
import type { Answer, Node } from './node';
import { transmit } from './wire';
import type { World } from './world';

const LINK = { name: 'app', timeoutMs: 20_000 };

export interface Person {
  user: User;
  session: CallerSession;
}

/** Calls any node over the faulty network. Each answers undefined on a refusal, or on giving up. */
export function createCaller(world: World, nodes: Node[]) {
  async function persist<Reply>(
    patience: number,
    send: (node: Node) => Promise<Answer<Reply> | undefined>,
  ) {
    let answer;
    do {
      answer = await transmit<Answer<Reply>>(world, LINK, reply => {
        // Not awaited: the node's steps are events of their own.
        send(world.pick(nodes)).then(given => given && reply(given));
      });
    } while (!answer && world.chance(patience));
    if (answer && 'code' in answer) {
      world.count(`refused: ${answer.code}`);
    }
    return answer && 'reply' in answer ? answer.reply : undefined;
  }

  return {
    asRider: <C extends Call>(person: Person, call: C, args: Args<C>) =>
      persist(0.85, node => node.handle(call, person, args)),
    /** Staff never give up. */
    asStaff: <Reply>(name: string, work: (orders: Orders) => Promise<Reply>) =>
      persist(1, node => node.atDesk(name, work)),
  };
}
export type Caller = ReturnType<typeof createCaller>;
