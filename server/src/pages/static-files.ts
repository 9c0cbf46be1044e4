import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';

const PUBLIC_DIRECTORY = fileURLToPath(new URL('../../public', import.meta.url));
const require = createRequire(import.meta.url);
const FONT_DIRECTORY = dirname(require.resolve('@fontsource-variable/plus-jakarta-sans'));

/** The stylesheet, icon and font of the web pages. */
export function createStaticRouter(): Router {
  return Router()
    .use('/static/font', express.static(FONT_DIRECTORY, { maxAge: '30d' }))
    .use('/static', express.static(PUBLIC_DIRECTORY));
}
