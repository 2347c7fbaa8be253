import type { MlKitLabel, VisionObservation } from '../../src/services/flowerRecognizer';
import type { MlKitText } from '../../src/services/textRecognizer';

// The results are model-written, in the libraries' shapes. None was captured on a phone.

export interface SampleImage {
  title: string;
  text: MlKitText;
  visionObservations: VisionObservation[];
  mlKitLabels: MlKitLabel[];
  /** The colours of a drawn bouquet. Without them the image shows `text`. */
  bouquet?: { ground: string; petals: string; center: string };
}

export const SCREENSHOT_SIZE = { width: 780, height: 1400 };
const LINE_HEIGHT = 36;
const CHARACTER_WIDTH = 16;

/** Each message is its side and its lines. Like ML Kit, the result lists one column after the other. */
function createChatText(messages: ['left' | 'right', ...string[]][]): MlKitText {
  let top = 0;
  const blocks = messages.map(([side, ...texts]) => {
    const width = Math.max(...texts.map((text) => text.length)) * CHARACTER_WIDTH;
    const left = side === 'left' ? 50 : SCREENSHOT_SIZE.width - 50 - width;
    top += 70;
    const frame = { top, left, width, height: texts.length * LINE_HEIGHT };
    const lines = texts.map((text, index) => ({
      text,
      frame: { ...frame, top: frame.top + index * LINE_HEIGHT, height: LINE_HEIGHT },
    }));
    top += frame.height;
    return { frame, lines };
  });
  return { blocks: blocks.sort((first, second) => first.frame.left - second.frame.left) };
}

const SCREENSHOT_LABELS = {
  visionObservations: [
    { identifier: 'document', confidence: 0.93 },
    { identifier: 'screenshot', confidence: 0.91 },
  ],
  mlKitLabels: [{ text: 'Screenshot', confidence: 0.88, index: 0 }],
};

const BOUQUET_RESULTS = {
  text: { blocks: [] },
  mlKitLabels: [
    { text: 'Flower', confidence: 0.96, index: 0 },
    { text: 'Petal', confidence: 0.87, index: 1 },
    { text: 'Plant', confidence: 0.81, index: 2 },
  ],
};

export const SAMPLE_IMAGES = {
  zaloChat: {
    title: 'Zalo chat with an order',
    ...SCREENSHOT_LABELS,
    text: createChatText([
      ['left', 'Nguyễn Thu Hà', 'Vừa mới truy cập'],
      ['left', 'Shop ơi mình đặt 1 bó hồng đỏ 20 bông'],
      ['right', 'Dạ bó này 500k ạ'],
      ['left', 'Mai 10h30 giao giúp mình nhé', 'Số mình O9O 123 4567'],
      ['left', 'Người nhận: Cô Lan 091 555 0142', '45 Lê Lợi, Bến Thành'],
      ['left', 'Thiệp: Chúc mẹ 20/10 thật vui'],
    ]),
  },
  inquiryChat: {
    title: 'Messenger chat without a phone',
    ...SCREENSHOT_LABELS,
    text: createChatText([
      ['left', 'Ngọc Trâm', 'Đang hoạt động'],
      ['left', 'Shop còn cẩm tú cầu xanh không ạ'],
      ['right', 'Dạ còn, bó nhỏ 280k, bó lớn 450k'],
    ]),
  },
  roses: {
    title: 'Roses and carnations',
    ...BOUQUET_RESULTS,
    bouquet: { ground: '#F6E3DC', petals: '#D62246', center: '#8F1230' },
    visionObservations: [
      { identifier: 'plant', confidence: 0.95 },
      { identifier: 'flower', confidence: 0.95 },
      { identifier: 'rose', confidence: 0.82 },
      { identifier: 'carnation', confidence: 0.56 },
      { identifier: 'tulip', confidence: 0.12 },
    ],
  },
  wildflowers: {
    title: 'Flowers that are not recognised',
    ...BOUQUET_RESULTS,
    bouquet: { ground: '#E4EDE0', petals: '#F5B82E', center: '#7A4A12' },
    visionObservations: [
      { identifier: 'plant', confidence: 0.9 },
      { identifier: 'table', confidence: 0.64 },
      { identifier: 'daisy', confidence: 0.31 },
    ],
  },
} satisfies Record<string, SampleImage>;

export type SampleId = keyof typeof SAMPLE_IMAGES;
