import type { TextBlock, TextRecognitionResult } from '@react-native-ml-kit/text-recognition';

import { createTextRecognizer } from './textRecognizer';

function buildBlock(...lines: [text: string, top: number, left: number][]): TextBlock {
  return {
    text: lines.map(([text]) => text).join('\n'),
    recognizedLanguages: [],
    lines: lines.map(([text, top, left]) => ({
      text,
      frame: { top, left, width: 200, height: 40 },
      elements: [],
      recognizedLanguages: [],
    })),
  };
}

function recognizeBlocks(...blocks: TextBlock[]): Promise<string[]> {
  const result: TextRecognitionResult = { text: '', blocks };
  return createTextRecognizer(async () => result).recognizeLines('file:///chat.png');
}

test('the two sides of a chat interleave from top to bottom', async () => {
  const lines = await recognizeBlocks(
    buildBlock(['question', 100, 40], ['answer', 300, 40]),
    buildBlock(['price', 200, 500]),
  );
  expect(lines).toEqual(['question', 'price', 'answer']);
});

test('lines of one row read from left to right although their tops differ', async () => {
  const lines = await recognizeBlocks(buildBlock(['4G', 10, 600]), buildBlock(['14:32', 16, 40]));
  expect(lines).toEqual(['14:32', '4G']);
});

test('lines without a frame keep their order', async () => {
  const lines = ['first', 'second'].map((text) => ({
    text,
    elements: [],
    recognizedLanguages: [],
  }));
  expect(await recognizeBlocks({ text: '', recognizedLanguages: [], lines })).toEqual([
    'first',
    'second',
  ]);
});
