import path from 'node:path';

import { json, Router, type RequestHandler } from 'express';
import { z } from 'zod';

import { findChapterPaths } from '../video/chapterNames';
import { listDirectory, listVisibleEntries } from './directoryListing';
import type { Project } from './project';
import { exportRequestSchema, listingRequestSchema, serializeLog, type CommandName } from './protocol';

const fileRequestSchema = z.object({ filePath: z.string() });
const mappingSchema = z.object({ offsetMs: z.number(), driftPpm: z.number() });

function createCommandHandler(runCommand: (body: unknown) => void | Promise<void>): RequestHandler {
  return async (request, response) => {
    await runCommand(request.body);
    response.sendStatus(204);
  };
}

function createStateStream({ store }: Project): RequestHandler {
  return (_request, response) => {
    const sendState = (): boolean => response.write(`data: ${JSON.stringify(store.getState())}\n\n`);
    response.type('text/event-stream').on('close', store.subscribe(sendState));
    sendState();
  };
}

async function openWithChapters(project: Project, filePath: string): Promise<void> {
  const siblings = await listVisibleEntries(path.dirname(filePath)).catch(() => []);
  const siblingPaths = siblings.map((sibling) => sibling.path);
  await project.openVideos(findChapterPaths(filePath, siblingPaths));
}

function appendChapter(project: Project, filePath: string): Promise<void> {
  return project.openVideos([...project.getFootage().chapters.map((chapter) => chapter.filePath), filePath]);
}

export function createApiRouter(project: Project): Router {
  const parseFilePath = (body: unknown): string => fileRequestSchema.parse(body).filePath;
  const commands: Record<CommandName, (body: unknown) => void | Promise<void>> = {
    openTelemetry: (body) => project.openTelemetry(parseFilePath(body)),
    openFootage: (body) => openWithChapters(project, parseFilePath(body)),
    appendChapter: (body) => appendChapter(project, parseFilePath(body)),
    removeFootage: () => project.openVideos([]),
    startAlignment: project.startAlignment,
    cancelAlignment: project.cancelAlignment,
    setMapping: (body) => project.setMapping(mappingSchema.parse(body)),
    startExport: (body) => project.startExport(exportRequestSchema.parse(body)),
    cancelExport: project.cancelExport,
  };
  const router = Router()
    .get('/state', createStateStream(project))
    .get('/log', (_request, response) => response.type('json').send(serializeLog(project.getLog())))
    .get('/directory', async ({ query }, response) =>
      response.json(await listDirectory(listingRequestSchema.parse(query))),
    );
  for (const [name, runCommand] of Object.entries(commands))
    router.post(`/${name}`, json(), createCommandHandler(runCommand));
  return router;
}
