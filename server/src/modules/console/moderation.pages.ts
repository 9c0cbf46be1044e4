import { Router } from 'express';
import { z } from 'zod';
import type { Executor } from '../../db/database.js';
import { parseInput } from '../../http/validation.js';
import { renderPage } from '../../pages/render-page.js';
import type { ApiServices } from '../../services.js';
import { nameSchema } from '../../wardrobe/field.schemas.js';
import { FIELD_LIMITS } from '../../wardrobe/vocabulary.js';
import { catalogKindSchema, type CatalogKind } from '../catalog/catalog.schemas.js';
import { listCatalogEntries } from '../catalog/catalog.service.js';
import {
  countDecisions,
  countRequestGroups,
  listDecisions,
  listRequestGroups,
} from '../catalog/moderation.queries.js';
import { decideRequests, mergeEntries } from '../catalog/moderation.service.js';
import { findSimilarNames } from '../catalog/similar-names.js';
import { CONSOLE_PATH, type ConsoleHandler } from './console-session.js';
import { noticeSchema } from './notices.js';
import { computePagination, pageNumberSchema } from './pagination.js';

const querySchema = z.object({ page: pageNumberSchema, outcome: noticeSchema });

const subjectSchema = z.object({ kind: catalogKindSchema, name: nameSchema });
const mergeFormSchema = subjectSchema.extend({ entryName: nameSchema });
const decisionFormSchema = z.discriminatedUnion('action', [
  mergeFormSchema.extend({ action: z.enum(['approve', 'merge']) }),
  subjectSchema.extend({ action: z.literal('reject') }),
]);

async function listNamesByKind(executor: Executor): Promise<Record<CatalogKind, string[]>> {
  const entries = await listCatalogEntries(executor);
  const listNames = (kind: CatalogKind): string[] =>
    entries.filter((entry) => entry.kind === kind).map((entry) => entry.name);
  return { brand: listNames('brand'), material: listNames('material') };
}

export function createModerationPages(services: ApiServices): Router {
  const { database } = services;

  const showQueue: ConsoleHandler = async (request, response) => {
    const { page, outcome: notice } = parseInput(querySchema, request.query);
    const groupCount = await countRequestGroups(database);
    const pagination = computePagination(page, groupCount);
    const namesByKind = await listNamesByKind(database);
    const groups = (await listRequestGroups(database, pagination)).map((group) => ({
      ...group,
      similarNames: findSimilarNames(group.name, namesByKind[group.kind]),
    }));
    const maxNameLength = FIELD_LIMITS.nameLength;
    renderPage(response, 'console/queue', {
      groups,
      groupCount,
      namesByKind,
      maxNameLength,
      pagination,
      notice,
    });
  };

  const submitDecision: ConsoleHandler = async (request, response) => {
    const form = parseInput(decisionFormSchema, request.body);
    const outcome = await decideRequests(services, {
      ...form,
      moderatorId: response.locals.moderator.id,
    });
    response.redirect(303, `${CONSOLE_PATH}?outcome=${outcome}`);
  };

  const showCatalog: ConsoleHandler = async (request, response) => {
    const { outcome: notice } = parseInput(querySchema, request.query);
    renderPage(response, 'console/catalog', {
      namesByKind: await listNamesByKind(database),
      notice,
    });
  };

  const submitMerge: ConsoleHandler = async (request, response) => {
    const form = parseInput(mergeFormSchema, request.body);
    const outcome = await mergeEntries(services, {
      ...form,
      moderatorId: response.locals.moderator.id,
    });
    response.redirect(303, `${CONSOLE_PATH}/catalog?outcome=${outcome}`);
  };

  const showHistory: ConsoleHandler = async (request, response) => {
    const { page } = parseInput(querySchema, request.query);
    const pagination = computePagination(page, await countDecisions(database));
    renderPage(response, 'console/history', {
      decisions: await listDecisions(database, pagination),
      pagination,
    });
  };

  return Router()
    .get('/', showQueue)
    .post('/decisions', submitDecision)
    .get('/catalog', showCatalog)
    .post('/catalog/merges', submitMerge)
    .get('/history', showHistory);
}
