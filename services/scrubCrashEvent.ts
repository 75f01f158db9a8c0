import type { ErrorEvent, Event, Exception, StackFrame } from '@sentry/react-native';

const BUNDLE_FILENAME_PATTERN = /(index(\.android)?\.bundle|main\.jsbundle)/;
const ERROR_TYPE_PATTERN = /^[A-Za-z]*(Error|Exception)$/;

/**
 * Keeps only the frames in the app's bundle. A stack starts with the error's message, and Sentry parses
 * any line of it that resembles a frame. This must run before file names are rewritten.
 */
export function dropForeignFrames(event: Event): Event {
  for (const { stacktrace } of event.exception?.values ?? []) {
    if (stacktrace) {
      stacktrace.frames = stacktrace.frames?.filter(({ filename = '' }) =>
        BUNDLE_FILENAME_PATTERN.test(filename),
      );
    }
  }
  return event;
}

function scrubFrame({ filename, function: functionName, lineno, colno, in_app }: StackFrame): StackFrame {
  return { filename, function: functionName, lineno, colno, in_app };
}

/** Leaves out the message, which can quote a name, a note or a reading. */
function scrubException({ type = '', mechanism, stacktrace }: Exception): Exception {
  return {
    type: ERROR_TYPE_PATTERN.test(type) ? type : 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: stacktrace && { frames: stacktrace.frames?.map(scrubFrame) },
  };
}

/** Builds the outgoing event from an allowlist of fields. Returns `null` for an event without an error. */
export function scrubCrashEvent(event: ErrorEvent): ErrorEvent | null {
  const { type, event_id, timestamp, level, release, environment, debug_meta, exception } = event;
  if (!exception?.values?.length) return null;
  return {
    type,
    event_id,
    timestamp,
    level,
    platform: 'javascript',
    release,
    environment,
    debug_meta,
    exception: { values: exception.values.map(scrubException) },
  };
}
