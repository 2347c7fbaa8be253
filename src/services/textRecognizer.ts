export interface TextRecognizer {
  /** Returns the image's lines in reading order. Rejects when the image cannot be decoded. */
  recognizeLines(imageUri: string): Promise<string[]>;
}

interface Frame {
  top: number;
  left: number;
  width: number;
  height: number;
}

/** The part of ML Kit's `TextRecognitionResult` that the app reads. */
export interface MlKitText {
  blocks: { frame?: Frame; lines: { text: string; frame?: Frame }[] }[];
}

interface PositionedLine extends Frame {
  text: string;
}

const EMPTY_FRAME: Frame = { top: 0, left: 0, width: 0, height: 0 };

export function createTextRecognizer(
  recognize: (imageUri: string) => Promise<MlKitText>,
): TextRecognizer {
  return { recognizeLines: async (imageUri) => sortLines(await recognize(imageUri)) };
}

/** ML Kit orders blocks by column, which would separate the two sides of a chat. */
function sortLines({ blocks }: MlKitText): string[] {
  const lines = blocks.flatMap((block) =>
    block.lines.map(({ text, frame }) => ({ text, ...(frame ?? block.frame ?? EMPTY_FRAME) })),
  );
  lines.sort((first, second) => first.top - second.top);
  return groupRows(lines).flatMap((row) =>
    row.sort((first, second) => first.left - second.left).map((line) => line.text),
  );
}

/** A line belongs to a row when it starts above the middle of that row's first line. */
function groupRows(linesFromTop: PositionedLine[]): PositionedLine[][] {
  const rows: PositionedLine[][] = [];
  for (const line of linesFromTop) {
    const row = rows.at(-1);
    const firstLine = row?.[0];
    if (firstLine && line.top < firstLine.top + firstLine.height / 2) row.push(line);
    else rows.push([line]);
  }
  return rows;
}
