import { memo, type ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { BOUQUET_COLORS, getFlowerPalette } from '../theme/flowerColors';

interface BouquetDrawingProps {
  /** Decides the colour of the blossoms. Null draws blue ones. */
  flowerName: string | null;
  size: number;
  isRound?: boolean;
}

/** Lengths are in units of the 100 × 100 view box, and `rotation` is in radians. */
interface Blossom {
  x: number;
  y: number;
  radius: number;
  rotation: number;
}

const PETAL_COUNT = 6;
const BACK_BLOSSOMS: Blossom[] = [
  { x: 38, y: 30, radius: 12.5, rotation: 0.2 },
  { x: 63, y: 31, radius: 12, rotation: 0.7 },
];
const SIDE_BLOSSOMS: Blossom[] = [
  { x: 29.5, y: 48, radius: 12, rotation: 0.6 },
  { x: 70.5, y: 49, radius: 12, rotation: 0.3 },
];
const FRONT_BLOSSOMS: Blossom[] = [{ x: 50, y: 46.5, radius: 14.5, rotation: 0.5 }];

// Every list card has a drawing, so all shapes of one colour share a path.
const LEAVES_PATH =
  'M50 34Q41 20 51 8Q60 21 50 34Z' +
  'M32 41Q16 41 12 27Q28 26 32 41Z' +
  'M68 42Q72 27 88 28Q84 42 68 42Z' +
  'M26 50L34 27H66L74 50L50 68Z';
const PAPER_FOLD_PATH = 'M75 54L53 89H47L36 56Z';
const PAPER_PATH = 'M25 54Q46 56 61 76L52.5 90Q50 93 47.5 90Z';
const RIBBON_PATH = 'M39.3 77Q50 80 60.5 77L58 81Q50 83.5 41.8 81Z';
const BACK_PETALS_PATH = BACK_BLOSSOMS.map(createPetalsPath).join('');
const SIDE_PETALS_PATH = SIDE_BLOSSOMS.map(createPetalsPath).join('');
const FRONT_PETALS_PATH = FRONT_BLOSSOMS.map(createPetalsPath).join('');
const CENTERS_PATH = [...BACK_BLOSSOMS, ...SIDE_BLOSSOMS, ...FRONT_BLOSSOMS]
  .map(createCenterPath)
  .join('');

/** A decorative bouquet that stands in for an order's photo. */
export const BouquetDrawing = memo(function BouquetDrawing({
  flowerName,
  size,
  isRound = false,
}: BouquetDrawingProps): ReactElement {
  const { ground, petals, center } = getFlowerPalette(flowerName);
  const [backColor, sideColor, frontColor] = petals;
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={isRound ? 50 : 21} fill={ground} />
      <Path d={LEAVES_PATH} fill={BOUQUET_COLORS.leaf} />
      <Path d={PAPER_FOLD_PATH} fill={BOUQUET_COLORS.paperFold} />
      <Path d={PAPER_PATH} fill={BOUQUET_COLORS.paper} />
      <Path d={BACK_PETALS_PATH + RIBBON_PATH} fill={backColor} />
      <Path d={SIDE_PETALS_PATH} fill={sideColor} />
      <Path d={FRONT_PETALS_PATH} fill={frontColor} />
      <Path d={CENTERS_PATH} fill={center} />
    </Svg>
  );
});

/** Returns a scalloped outline with one arc for each petal. */
function createPetalsPath({ x, y, radius, rotation }: Blossom): string {
  const notchDistance = radius * 0.72;
  const petalRadius = (radius * 0.365).toFixed(2);
  const notches = Array.from({ length: PETAL_COUNT + 1 }, (_, index) => {
    const angle = rotation + (index * 2 * Math.PI) / PETAL_COUNT;
    const point = [x + notchDistance * Math.cos(angle), y + notchDistance * Math.sin(angle)];
    return point.map((coordinate) => coordinate.toFixed(2)).join(' ');
  });
  return `M${notches.join(`A${petalRadius} ${petalRadius} 0 0 1 `)}Z`;
}

function createCenterPath({ x, y, radius }: Blossom): string {
  const centerRadius = radius / 4;
  const arc = `A${centerRadius} ${centerRadius} 0 0 1`;
  return `M${x - centerRadius} ${y}${arc} ${x + centerRadius} ${y}${arc} ${x - centerRadius} ${y}Z`;
}
