import { Router } from 'express';
import type { ApiServices } from '../services.js';
import type { Route } from './route.js';

export function createRouter(routes: Route[], services: ApiServices): Router {
  const router = Router();
  for (const route of routes) {
    const expressPath = route.path.replace(/\{(\w+)\}/g, ':$1');
    router[route.method](expressPath, (request, response) =>
      route.serve(request, response, services),
    );
  }
  return router;
}
