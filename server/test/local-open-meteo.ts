import { once } from 'node:events';
import { createServer } from 'node:http';
import type { Clock } from '../src/clock.js';
import { DAY_MS } from '../src/units.js';
import { getPort } from './get-port.js';

const AMSTERDAM_UTC_OFFSET_SECONDS = 3600;

/** Answers as Open-Meteo documents it, for a location in the time zone of Amsterdam. */
export class LocalOpenMeteo {
  readonly queries: Record<string, string>[] = [];
  behavior: 'normal' | 'nullLastDay' | 'rateLimited' | 'hanging' = 'normal';

  private readonly server = createServer((request, response) => {
    const query = Object.fromEntries(new URL(request.url ?? '', 'http://localhost').searchParams);
    this.queries.push(query);
    if (this.behavior === 'hanging') return;

    const isLimited = this.behavior === 'rateLimited';
    const body = isLimited
      ? { error: true, reason: 'Minutely API request limit exceeded.' }
      : this.buildForecast(query);
    response
      .writeHead(isLimited ? 429 : 200, { 'Content-Type': 'application/json' })
      .end(JSON.stringify(body));
  });

  constructor(private readonly clock: Clock) {}

  /** Returns the URL of the forecast endpoint. */
  async start(): Promise<string> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${getPort(this.server)}/v1/forecast`;
  }

  stop(): void {
    this.server.close().closeAllConnections();
  }

  private buildForecast(query: Record<string, string>): object {
    const utcOffsetSeconds = query.timezone === 'auto' ? AMSTERDAM_UTC_OFFSET_SECONDS : 0;
    const localTimeMs = this.clock.now().getTime() + utcOffsetSeconds * 1000;
    const time = Array.from({ length: Number(query.forecast_days) }, (_value, index) =>
      new Date(localTimeMs + index * DAY_MS).toISOString().slice(0, 10),
    );
    const values = time.map((_date, index) =>
      this.behavior === 'nullLastDay' && index === time.length - 1 ? null : index,
    );
    const variables = Object.fromEntries(query.daily.split(',').map((name) => [name, values]));
    return { utc_offset_seconds: utcOffsetSeconds, daily: { time, ...variables } };
  }
}
