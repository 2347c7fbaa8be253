import { createCrashReport } from './createCrashReport';
import { MAX_FRAME_COUNT } from './telemetry.types';

const HERMES_FRAME = '    at renderOrder (address at index.android.bundle:1:52813)';

function buildError(message: string, frames = [HERMES_FRAME]): Error {
  const stack = [`TypeError: ${message}`, ...frames].join('\n');
  return Object.assign(new TypeError(message), { stack });
}

test('keeps the type and the frame positions', () => {
  expect(createCrashReport(buildError('Hà owes 300000'))).toEqual({
    errorType: 'TypeError',
    frames: [{ line: 1, column: 52813 }],
  });
});

test('ignores message lines that look like frames', () => {
  const error = buildError('Deliver\n    at Lê Lợi:45:300000\n    at 09:30:00');
  expect(createCrashReport(error).frames).toEqual([{ line: 1, column: 52813 }]);
});

test('drops the frames when the message was replaced', () => {
  const error = Object.assign(buildError('Deliver\n    at Lê Lợi:45:300000'), { message: 'Other' });
  expect(createCrashReport(error).frames).toEqual([]);
});

test('replaces a custom error name', () => {
  const error = Object.assign(buildError('Failed'), { name: 'Nguyễn Thu Hà' });
  expect(createCrashReport(error).errorType).toBe('Error');
});

test('keeps nothing of a thrown value that is not an Error', () => {
  expect(createCrashReport('0901234567')).toEqual({ errorType: 'Error', frames: [] });
});

test('limits the number of frames', () => {
  const error = buildError('Too deep', new Array<string>(100).fill(HERMES_FRAME));
  expect(createCrashReport(error).frames).toHaveLength(MAX_FRAME_COUNT);
});
