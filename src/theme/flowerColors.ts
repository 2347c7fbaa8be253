import { getFlowerColorId, type FlowerColorId } from '../domain/flowers';

export interface FlowerPalette {
  ground: string;
  /** The back, side and front blossoms. The last one is also the colour's swatch. */
  petals: readonly [string, string, string];
  center: string;
}

export const BOUQUET_COLORS = {
  paper: '#EBDAC0',
  paperFold: '#DCC5A1',
  leaf: '#4C9A6A',
} as const;

const FLOWER_PALETTES: Record<FlowerColorId, FlowerPalette> = {
  red: { ground: '#FFE4E6', petals: ['#B5123A', '#F4506C', '#E11D3C'], center: '#7F1027' },
  burgundy: { ground: '#FBE4EA', petals: ['#66102C', '#B23556', '#8F1739'], center: '#45091D' },
  pink: { ground: '#FCE7F3', petals: ['#E0509B', '#F9A8D4', '#F472B6'], center: '#A8215F' },
  light_pink: { ground: '#FFF0F4', petals: ['#F093AF', '#FBCBD9', '#F8B0C6'], center: '#CF5F85' },
  hot_pink: { ground: '#FDE4F2', petals: ['#B0135F', '#F266AE', '#E0237F'], center: '#7A0E43' },
  white: { ground: '#D5E8DF', petals: ['#E9EDF0', '#F6F8F9', '#FFFFFF'], center: '#EDB832' },
  cream: { ground: '#E2EBDA', petals: ['#EFDCA8', '#FFFAEB', '#FBEEC8'], center: '#C99E45' },
  peach: { ground: '#FFF0E6', petals: ['#F39470', '#FED0B6', '#FDB18F'], center: '#C8603C' },
  yellow: { ground: '#FEF3C7', petals: ['#EE970B', '#FCD34D', '#FBB91C'], center: '#7C4214' },
  orange: { ground: '#FFEDD5', petals: ['#DD560C', '#FDA55A', '#F97C1E'], center: '#8A3410' },
  purple: { ground: '#F1E8FF', petals: ['#6B26C4', '#B78AF7', '#9150EA'], center: '#44177F' },
  lilac: { ground: '#F3EFFF', petals: ['#9D7FEA', '#D7C9FD', '#BBA4F8'], center: '#6E4CC4' },
  blue: { ground: '#E0E7FF', petals: ['#7379EE', '#B9AEFB', '#74AEF9'], center: '#3949AB' },
  green: { ground: '#E6F6E4', petals: ['#5FAE5C', '#B5DF94', '#86C96F'], center: '#35733F' },
  brown: { ground: '#F7EEE4', petals: ['#855738', '#CBA382', '#AB7A55'], center: '#553420' },
  black: { ground: '#E8E9EF', petals: ['#1C1B26', '#565569', '#373647'], center: '#A09EB5' },
  mixed: { ground: '#FFF1E7', petals: ['#A78BFA', '#FBBF24', '#FB7185'], center: '#8C3A4B' },
};

/** White and cream petals would not show on a white card. */
const PALE_SWATCHES: Partial<Record<FlowerColorId, string>> = {
  white: '#DFE3E8',
  cream: '#EFDCA8',
};

/** Returns the palette of the flower `name`, or the brand's blue for null. */
export function getFlowerPalette(name: string | null): FlowerPalette {
  return FLOWER_PALETTES[name === null ? 'blue' : getFlowerColorId(name)];
}

/** Returns the colour of the dot beside the flower `name`. */
export function getFlowerSwatch(name: string): string {
  const colorId = getFlowerColorId(name);
  return PALE_SWATCHES[colorId] ?? FLOWER_PALETTES[colorId].petals[2];
}
