export const SWATCH_COLORS = {
  white: '#FAFAF7',
  ivory: '#F5F0E1',
  cream: '#EBDDB8',
  beige: '#D8C3A0',
  camel: '#C19A6B',
  brown: '#6F4A2F',
  gold: '#D4AF37',
  yellow: '#F2CE3D',
  mustard: '#C99A1E',
  orange: '#E8792B',
  peach: '#F6B89A',
  rust: '#B24A22',
  red: '#C8242F',
  maroon: '#9F1239',
  pink: '#F08BB0',
  magenta: '#C2185B',
  lilac: '#C3A6DE',
  purple: '#6B2FA0',
  navy: '#1E3A8A',
  blue: '#2F62D6',
  sky: '#8CC4EC',
  turquoise: '#2BB5B8',
  teal: '#0F766E',
  mint: '#A8E0C5',
  emerald: '#0B8457',
  green: '#2F7D43',
  olive: '#6B7130',
  grey: '#9097A1',
  charcoal: '#3D434D',
  black: '#1A1B1F',
};

export type SwatchName = keyof typeof SWATCH_COLORS;

export const SWATCH_NAMES = Object.keys(SWATCH_COLORS) as SwatchName[];

const OTHER_SPELLINGS: Partial<Record<SwatchName, string[]>> = {
  white: ['safed', 'سفید', 'सफ़ेद', 'सफेद'],
  brown: ['bhura', 'بھورا', 'भूरा'],
  gold: ['golden', 'sunehri', 'سنہری', 'सुनहरा'],
  yellow: ['peela', 'پیلا', 'पीला'],
  red: ['lal', 'surkh', 'لال', 'سرخ', 'लाल'],
  maroon: ['burgundy', 'wine', 'میرون', 'मैरून'],
  pink: ['gulabi', 'rose', 'گلابی', 'गुलाबी'],
  purple: ['jamni', 'violet', 'plum', 'جامنی', 'बैंगनी'],
  blue: ['neela', 'نیلا', 'नीला'],
  sky: ['asmani', 'آسمانی', 'आसमानी'],
  turquoise: ['ferozi', 'فیروزی', 'फ़िरोज़ी'],
  green: ['hara', 'sabz', 'سبز', 'ہرا', 'हरा'],
  olive: ['mehndi', 'مہندی', 'मेहंदी'],
  grey: ['gray', 'silver', 'سرمئی', 'स्लेटी'],
  black: ['kala', 'کالا', 'سیاہ', 'काला'],
};

const COLORS_BY_WORD = new Map(
  SWATCH_NAMES.flatMap(name =>
    [name, ...(OTHER_SPELLINGS[name] ?? [])].map(word => [word, SWATCH_COLORS[name]] as const),
  ),
);
const UNKNOWN_COLOR = '#B8C1CF';

export interface SwatchSource {
  color?: string | null;
  swatchColor?: string | null;
}

/** Returns the picked colour, or that of the first known word in the colour's name. */
export function getSwatchColor({ color, swatchColor }: SwatchSource): string {
  const words = (color ?? '').toLowerCase().split(/[\s/-]+/);
  return swatchColor ?? words.map(word => COLORS_BY_WORD.get(word)).find(Boolean) ?? UNKNOWN_COLOR;
}
