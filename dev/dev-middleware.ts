import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { dirname } from 'node:path';
import { json } from 'node:stream/consumers';
import * as v from 'valibot';
import {
  DEV_SERVICES_PATH,
  DEV_STATE_PATH,
  devStateSchema,
  type DevServices,
} from './dev-protocol';

type Middleware = (request: IncomingMessage, response: ServerResponse, next: () => void) => void;

/** Tells the dev entry where its services are, and keeps its `DevState` in `statePath`. */
export function createDevMiddleware(services: DevServices, statePath: string): Middleware {
  async function saveState(request: IncomingMessage): Promise<void> {
    const state = v.parse(devStateSchema, await json(request));
    mkdirSync(dirname(statePath), { recursive: true });
    writeFileSync(statePath, JSON.stringify(state));
  }

  return (request, response, next) => {
    const sendJson = (body: string): void =>
      void response
        .writeHead(200, { 'content-type': 'application/json', 'cache-control': 'no-store' })
        .end(body);
    if (request.url === DEV_SERVICES_PATH) {
      sendJson(JSON.stringify(services));
    } else if (request.url !== DEV_STATE_PATH) {
      next();
    } else if (request.method === 'PUT') {
      saveState(request).then(
        () => response.writeHead(204).end(),
        () => response.writeHead(400).end(),
      );
    } else {
      sendJson(existsSync(statePath) ? readFileSync(statePath, 'utf8') : '{}');
    }
  };
}
