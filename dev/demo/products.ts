import { formatFlowerName } from '../../src/domain/flowers';
import type { Language } from '../../src/domain/language';
import type { OrderLine } from '../../src/domain/order';

export interface Product extends Record<Language, string> {
  unitPrice: number;
  /** Stems in one unit, by English flower name. */
  stems: Record<string, number>;
}

export const RED_ROSES: Product = {
  en: '20 red roses',
  vi: 'Bó 20 hồng đỏ',
  unitPrice: 500_000,
  stems: { 'red rose': 20, "baby's breath": 3 },
};

export const OPENING_STAND: Product = {
  en: 'Grand opening stand',
  vi: 'Kệ hoa khai trương',
  unitPrice: 1_500_000,
  stems: { 'orange gerbera': 30, sunflower: 10, 'red anthurium': 8, 'monstera leaf': 6 },
};

/** Best sellers first. */
export const PRODUCTS: readonly Product[] = [
  RED_ROSES,
  {
    en: 'Sunflower basket',
    vi: 'Giỏ hướng dương',
    unitPrice: 750_000,
    stems: { sunflower: 9, eucalyptus: 4 },
  },
  {
    en: 'Hydrangea box',
    vi: 'Hộp cẩm tú cầu',
    unitPrice: 400_000,
    stems: { 'blue hydrangea': 3, eucalyptus: 2 },
  },
  {
    en: 'Pink carnation bouquet',
    vi: 'Bó cẩm chướng hồng',
    unitPrice: 350_000,
    stems: { 'pink carnation': 12, "baby's breath": 2 },
  },
  {
    en: 'White lily vase',
    vi: 'Bình ly trắng',
    unitPrice: 850_000,
    stems: { 'white lily': 6, eucalyptus: 3 },
  },
  {
    en: 'Lisianthus bouquet',
    vi: 'Bó cát tường tím',
    unitPrice: 450_000,
    stems: { 'purple lisianthus': 10, "baby's breath": 2 },
  },
  OPENING_STAND,
  {
    en: '10 pink tulips',
    vi: 'Bó 10 tulip hồng',
    unitPrice: 650_000,
    stems: { 'pink tulip': 10 },
  },
  {
    en: 'Peach rose basket',
    vi: 'Giỏ hồng cam đào',
    unitPrice: 680_000,
    stems: { 'peach rose': 18, eucalyptus: 4 },
  },
  {
    en: 'Daisy posy',
    vi: 'Bó cúc họa mi',
    unitPrice: 250_000,
    stems: { daisy: 20 },
  },
  {
    en: 'Moth orchid pot',
    vi: 'Chậu lan hồ điệp',
    unitPrice: 1_250_000,
    stems: { 'purple moth orchid': 5 },
  },
  {
    en: 'Bridal bouquet',
    vi: 'Hoa cưới cầm tay',
    unitPrice: 1_100_000,
    stems: { 'light pink peony': 5, 'white rose': 8, eucalyptus: 3 },
  },
];

export function createOrderLine(product: Product, qty: number, language: Language): OrderLine {
  return {
    description: product[language],
    qty,
    unitPrice: product.unitPrice,
    flowers: Object.entries(product.stems).map(([name, stems]) => ({
      name: formatFlowerName(name, language),
      stems,
    })),
  };
}
