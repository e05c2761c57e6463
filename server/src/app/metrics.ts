import Fastify from 'fastify';
import { collectDefaultMetrics, Histogram } from 'prom-client';
import type { Context } from '../core/context';

/** Serves Prometheus metrics on a port of their own, which the public proxy never sees. */
export async function serveMetrics(context: Context, port: number) {
  const { http, metrics, settings } = context;
  collectDefaultMetrics({ register: metrics });
  const durations = new Histogram({
    name: 'railticket_request_seconds',
    help: 'Time to answer a call',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.001, 0.005, 0.025, 0.1, 0.5, 2.5, 10],
    registers: [metrics],
  });
  http.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    durations.observe(
      { method, route: routeOptions.url ?? 'none', status: reply.statusCode },
      reply.elapsedTime / 1000,
    );
    done();
  });

  const listener = Fastify({ forceCloseConnections: true });
  listener.get('/metrics', (_request, reply) => {
    reply.type(metrics.contentType);
    return metrics.metrics();
  });
  context.onClose(() => listener.close());
  return listener.listen({ port, host: settings.metricsHost });
}
