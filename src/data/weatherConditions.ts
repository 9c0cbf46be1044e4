import type { WeatherCondition } from '../domain/weather';

export const WEATHER_CONDITIONS = {
  clear: { label: 'clear', icon: 'weather-sunny' },
  partlyCloudy: { label: 'partly cloudy', icon: 'weather-partly-cloudy' },
  overcast: { label: 'overcast', icon: 'weather-cloudy' },
  fog: { label: 'fog', icon: 'weather-fog' },
  drizzle: { label: 'drizzle', icon: 'weather-rainy' },
  rain: { label: 'rain', icon: 'weather-pouring' },
  freezingRain: { label: 'freezing rain', icon: 'weather-snowy-rainy' },
  snow: { label: 'snow', icon: 'weather-snowy' },
  thunderstorm: { label: 'thunderstorms', icon: 'weather-lightning' },
} as const satisfies Record<WeatherCondition, { label: string; icon: string }>;
