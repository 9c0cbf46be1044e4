import { act, configure } from '@testing-library/react-native';

// A file's first render compiles the modules that React Native loads lazily. With an empty Jest
// cache on a busy machine, that takes many times the default of 1 s.
configure({ asyncUtilTimeout: 30_000 });

// React records a stack trace for every element, so Jest's limit of 100 frames slows each render.
Error.stackTraceLimit = 10;

// Queries, lists and navigators update their state from timers, which can fire between two test
// steps. React requires every such update to be inside `act`.
const scheduleTimeout = globalThis.setTimeout;
Object.assign(globalThis, {
  setTimeout: (callback: (...args: unknown[]) => void, delayMs?: number, ...args: unknown[]) =>
    scheduleTimeout(() => act(() => void callback(...args)), delayMs),
});
