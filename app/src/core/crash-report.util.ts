import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

const CODE_NAME = /^[\w$.<>]+$/;
const codeName = (name = '') => (CODE_NAME.test(name) ? name : undefined);

// A stack begins with the message, whose lines can parse as frames. Those have no column.
const isCodeFrame = (frame: StackFrame) => frame.colno !== undefined;

const placeInCode = (frame: StackFrame): StackFrame => ({
  filename: frame.filename?.replace(/[?#].*/, ''),
  function: codeName(frame.function),
  lineno: frame.lineno,
  colno: frame.colno,
  in_app: frame.in_app,
});

const withoutMessage = (exception: Exception): Exception => ({
  type: codeName(exception.type) ?? 'Error',
  mechanism: exception.mechanism && {
    type: exception.mechanism.type,
    handled: exception.mechanism.handled,
  },
  stacktrace: {
    frames: exception.stacktrace?.frames?.filter(isCodeFrame).map(placeInCode),
  },
});

/**
 * Copies only what failed, where in the code, and for which user id. No pattern
 * can find a name in free text, so messages, breadcrumbs and URLs never leave.
 */
export const anonymousEvent = (event: ErrorEvent): ErrorEvent => ({
  type: undefined,
  event_id: event.event_id,
  timestamp: event.timestamp,
  level: event.level,
  platform: event.platform,
  environment: event.environment,
  release: event.release,
  sdk: event.sdk,
  debug_meta: event.debug_meta,
  user: event.user?.id ? { id: event.user.id } : undefined,
  exception: { values: event.exception?.values?.map(withoutMessage) },
});
