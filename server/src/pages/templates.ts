import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';

// `<%= %>` escapes its value. Only markup from another template may go through `<%~ %>`.
export const templates = new Eta({
  views: fileURLToPath(new URL('../../views', import.meta.url)),
  autoEscape: true,
  cache: true,
});
