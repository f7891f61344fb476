import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { build } from 'esbuild';
import express, { Router, type ErrorRequestHandler, type Express, type RequestHandler } from 'express';

import { getErrorMessage } from '../../src/core/runtime/errors';
import { createApiRouter } from './apiRoutes';
import { createMediaRouter } from './mediaRoutes';
import type { Project } from './project';

const PAGE_DIRECTORY = fileURLToPath(new URL('../page', import.meta.url));

const RESPONSE_HEADERS = {
  'Content-Security-Policy': "default-src 'self'; img-src 'self' data:; frame-ancestors 'none'",
  'Cross-Origin-Resource-Policy': 'same-origin',
  'Referrer-Policy': 'same-origin',
  'X-Content-Type-Options': 'nosniff',
};

/** Host blocks DNS rebinding. Origin and Sec-Fetch-Site block another site's scripts, forms and media elements. */
const rejectForeignRequests: RequestHandler = (request, response, next) => {
  const { host, origin = `http://${host}`, 'sec-fetch-site': site = 'none' } = request.headers;
  const isOwnHost = ['127.0.0.1', 'localhost'].some((name) => host === `${name}:${request.socket.localPort}`);
  const isLinkToPage = request.headers['sec-fetch-dest'] === 'document';
  const isOwnSite = site === 'same-origin' || site === 'none' || isLinkToPage;
  response.set(RESPONSE_HEADERS);
  if (isOwnHost && isOwnSite && origin === `http://${host}`) next();
  else response.sendStatus(403);
};

const sendError: ErrorRequestHandler = (error: unknown, _request, response, _next) => {
  if (response.headersSent) response.destroy();
  else response.status(400).type('text').send(getErrorMessage(error));
};

/** Bundles the page in memory, so that it needs no build step. */
async function createPageRouter(): Promise<Router> {
  const { outputFiles } = await build({
    absWorkingDir: PAGE_DIRECTORY,
    entryPoints: ['index.html', 'main.tsx', 'styles.css'],
    loader: { '.html': 'copy', '.ttf': 'file' },
    jsx: 'automatic',
    tsconfigRaw: {},
    bundle: true,
    minify: true,
    format: 'esm',
    outdir: 'bundle',
    write: false,
  });
  const router = Router();
  for (const { path: filePath, contents } of outputFiles) {
    const { base, ext } = path.parse(filePath);
    router.get(base === 'index.html' ? '/' : `/${base}`, (_request, response) =>
      response.type(ext).send(Buffer.from(contents)),
    );
  }
  return router;
}

/** Every route is under `/token/`, because other users of the computer can reach the loopback port too. */
export async function createApplication(project: Project, token: string): Promise<Express> {
  return express()
    .disable('x-powered-by')
    .enable('strict routing')
    .use(rejectForeignRequests)
    .get(`/${token}`, (_request, response) => response.redirect(`/${token}/`))
    .use(`/${token}`, await createPageRouter())
    .use(`/${token}/api`, createApiRouter(project))
    .use(`/${token}/media`, createMediaRouter(project))
    .use(`/${token}`, (_request, response) => response.sendStatus(404))
    .use((_request, response) =>
      response.status(403).type('text').send('Open the whole address that the companion printed.'),
    )
    .use(sendError);
}
