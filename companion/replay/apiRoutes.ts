import { json, Router } from 'express';

import { readGaugeSettings } from '../files/userSettings';
import { listDirectory } from './directoryListing';
import type { Project } from './project';
import { COMMAND_SCHEMAS, listingRequestSchema, serializeMessage, type CommandName } from './protocol';

/** The page polls the state. A stream per tab would exhaust the browser's six connections to this server. */
export function createApiRouter({ store, sources, commands }: Project): Router {
  let version = 0;
  store.subscribe(() => version++);
  const router = Router()
    .get('/state', ({ query }, response) =>
      response
        .type('json')
        .send(serializeMessage({ version, project: query.version === String(version) ? null : store.getState() })),
    )
    .get('/gaugeSettings', (_request, response) => response.json(readGaugeSettings()))
    .get('/sessions/:id', ({ params }, response) => {
      const source = sources.find((candidate) => candidate.store.getState().telemetry?.id === params.id);
      response.type('json').send(serializeMessage(source?.getSession() ?? null));
    })
    .get('/directory', async ({ query }, response) =>
      response.json(await listDirectory(listingRequestSchema.parse(query))),
    );
  for (const name of Object.keys(COMMAND_SCHEMAS) as CommandName[]) {
    router.post(`/${name}`, json(), async (request, response) => {
      await commands[name](COMMAND_SCHEMAS[name].parse(request.body) as never);
      response.json(null);
    });
  }
  return router;
}
