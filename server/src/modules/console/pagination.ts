import { z } from 'zod';
import type { PageRange } from '../catalog/moderation.queries.js';

const ROWS_PER_PAGE = 25;

export const pageNumberSchema = z.coerce.number().int().min(1).catch(1);

interface Pagination extends PageRange {
  pageNumber: number;
  pageCount: number;
}

/** A `requestedPageNumber` past the end gives the last page. */
export function computePagination(requestedPageNumber: number, rowCount: number): Pagination {
  const pageCount = Math.max(1, Math.ceil(rowCount / ROWS_PER_PAGE));
  const pageNumber = Math.min(requestedPageNumber, pageCount);
  return { pageNumber, pageCount, offset: (pageNumber - 1) * ROWS_PER_PAGE, limit: ROWS_PER_PAGE };
}
