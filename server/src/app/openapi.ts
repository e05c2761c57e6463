import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { version } from '../../../package.json';

/** Describes every call of the contract that is mounted after it. */
export async function mountOpenApi(http: FastifyInstance) {
  await http.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'railticket', version },
      components: {
        securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: route =>
      route.schema && 'security' in route.schema
        ? jsonSchemaTransform(route)
        : { url: route.url, schema: { hide: true } },
  });
  let document: string | undefined;
  http.get('/openapi.json', (_request, reply) =>
    reply
      .type('application/json')
      .send((document ??= JSON.stringify(http.swagger()))),
  );
}
