import type { ErrorEvent, StackFrame } from '@sentry/react-native';

import { CodedError } from '@/utils/codedError';

const ERROR_TYPE = /^[A-Za-z]{0,40}Error$/;
const BUNDLE = /(?:^|\/)(index-[\da-f]+\.js|index\.android\.bundle|main\.jsbundle)$/;
const FUNCTION_NAME = /^[\w$.<>]{1,80}$/;
const STACK_LINE = /^\s+at .*:\d+:\d+\)?$/;

function safeType(type: string | undefined): string {
  return type && ERROR_TYPE.test(type) ? type : 'Error';
}

/**
 * Takes the text out of an error, since any text may quote a patient. It changes the error itself,
 * because React logs the same object afterwards.
 */
export function stripText(thrown: unknown): Error {
  if (thrown instanceof CodedError) return thrown;
  const error = thrown instanceof Error ? thrown : new Error();
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => STACK_LINE.test(line));
  const name = safeType(error.name);
  for (const property of Object.getOwnPropertyNames(error)) Reflect.deleteProperty(error, property);
  for (const [property, value] of Object.entries({ name, message: '', stack: [name, ...frames].join('\n') })) {
    Reflect.defineProperty(error, property, { value, configurable: true, writable: true });
  }
  return error;
}

function safeFrames(frames: StackFrame[] = []): StackFrame[] {
  return frames.flatMap(({ filename = '', function: name = '', lineno, colno }) => {
    const bundle = BUNDLE.exec(filename)?.[1];
    if (!bundle) return [];
    // In a phone's bytecode Hermes counts columns from 0, and Sentry counts them from 1.
    const column = colno !== undefined && lineno === 1 && !bundle.endsWith('.js') ? colno + 1 : colno;
    return [{ filename: `app:///${bundle}`, function: FUNCTION_NAME.test(name) ? name : '?', lineno, colno: column }];
  });
}

/** Builds the event anew from an allow-list, so that nothing the SDK adds can slip through. */
export function allowListedEvent(event: ErrorEvent, thrown: unknown, versions: Record<string, string>): ErrorEvent {
  const exception = event.exception?.values?.at(-1);
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    platform: 'javascript',
    level: event.level,
    release: event.release,
    dist: event.dist,
    tags: versions,
    exception: {
      values: [
        {
          type: safeType(exception?.type),
          value: thrown instanceof CodedError ? thrown.code : '',
          stacktrace: { frames: safeFrames(exception?.stacktrace?.frames) },
        },
      ],
    },
  };
}
