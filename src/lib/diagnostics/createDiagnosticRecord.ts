import {
  diagnosticTokenSchema,
  MAX_STACK_FRAME_COUNT,
  type DiagnosticRecord,
} from '../../../common/schemas/diagnostics';
import type {DeviceInfo} from '../../services/system';

/** Hermes and V8 write `at name (file:line:column)`; V8 omits the name and parentheses of an anonymous function. */
const STACK_FRAME_PATTERN =
  /^\s+at (?:(?:async |new )?(\S+) .*)?\S*:(\d+):(\d+)\)?$/;

function parseToken(value: unknown): string | null {
  return diagnosticTokenSchema.safeParse(value).data ?? null;
}

/** A name starts with a letter, which no measurement, date or coordinate does. */
function parseName(value: unknown): string | null {
  return typeof value === 'string' && /^[a-z]/i.test(value)
    ? parseToken(value)
    : null;
}

function parseStackFrames(
  stack: unknown,
  message: unknown,
): DiagnosticRecord['stackFrames'] {
  if (typeof stack !== 'string') {
    return [];
  }
  // The stack begins with the message, which may have lines that look like frames.
  const messageLineCount = String(message).split('\n').length;
  return stack
    .split('\n')
    .slice(messageLineCount)
    .flatMap(line => {
      const match = STACK_FRAME_PATTERN.exec(line);
      return match
        ? {
            functionName: parseToken(match[1]) ?? 'anonymous',
            line: Number(match[2]),
            column: Number(match[3]),
          }
        : [];
    })
    .slice(0, MAX_STACK_FRAME_COUNT);
}

/** Keeps what locates a fault. It leaves out the message and file paths, which can name values and the user. */
export function createDiagnosticRecord(
  error: unknown,
  context: string,
  deviceInfo: Pick<DeviceInfo, 'appVersion' | 'osName' | 'osVersion'>,
): DiagnosticRecord {
  // Native modules and Redux Toolkit reject with objects that are not instances of Error.
  const {name, code, stack, message}: Record<string, unknown> = Object(error);
  const hasStack = typeof stack === 'string';
  return {
    // On an object that is not an error, `name` could be the user's text.
    errorClass: (hasStack ? parseName(name) : null) ?? typeof error,
    code: Number.isSafeInteger(code) ? String(code) : parseName(code),
    context: parseName(context) ?? 'unknown',
    stackFrames: parseStackFrames(stack, message),
    appVersion: parseToken(deviceInfo.appVersion) ?? 'unknown',
    osName: parseToken(deviceInfo.osName) ?? 'unknown',
    osVersion: parseToken(deviceInfo.osVersion) ?? 'unknown',
  };
}
