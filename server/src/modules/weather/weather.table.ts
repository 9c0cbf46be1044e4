import { boolean, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { defineTimestamp } from '../../db/columns.js';
import type { Forecast } from './weather-provider.js';

/** One row per cell of 0.1°, shared by every account. */
export const weatherCells = pgTable('weather_cells', {
  /** `lat,lon` */
  id: text().primaryKey(),
  forecast: jsonb().$type<Forecast>(),
  fetchedAt: defineTimestamp(),
  /** When a process last asked the provider, and whether it is still waiting for the answer. */
  requestedAt: defineTimestamp().notNull(),
  isRequestActive: boolean().notNull(),
});
export type WeatherCell = typeof weatherCells.$inferSelect;
