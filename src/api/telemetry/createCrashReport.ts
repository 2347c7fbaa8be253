import {
  ERROR_TYPES,
  MAX_FRAME_COUNT,
  MAX_FRAME_POSITION,
  type CrashReport,
} from './telemetry.types';

/** Matches the end of a Hermes or V8 frame: `at render (address at index.bundle:1:52813)`. */
const FRAME_PATTERN = /^\s+at .*:(\d+):(\d+)\)?$/;

/** Keeps the error's type and its frames' positions, and never any part of its message. */
export function createCrashReport(error: unknown): CrashReport {
  if (!(error instanceof Error)) return { errorType: 'Error', frames: [] };
  const frames = listStackLines(error).flatMap((stackLine) => {
    const match = FRAME_PATTERN.exec(stackLine);
    if (!match) return [];
    const [line, column] = [Number(match[1]), Number(match[2])];
    return Math.max(line, column) <= MAX_FRAME_POSITION ? { line, column } : [];
  });
  return {
    errorType: ERROR_TYPES.find((type) => type === error.name) ?? 'Error',
    frames: frames.slice(0, MAX_FRAME_COUNT),
  };
}

/** A stack starts with the message, whose own lines can look like frames. */
function listStackLines({ stack = '', message }: Error): string[] {
  const messageIndex = stack.indexOf(message);
  // After `message` was reassigned, the end of the original one is unknown.
  if (messageIndex < 0) return [];
  return stack
    .slice(messageIndex + message.length)
    .split('\n')
    .slice(1);
}
