export { dishGrounds, palettes, radius, size, space, type Colors, type Tone } from './tokens';
export { fonts, MONO_ADVANCE, monoSizeToFit, typeScale, type TextVariant } from './typography';
export { makeStyles, SystemScheme, useColors, useScheme } from './useTheme';
export { useColumns, useWidthClass, type WidthClass } from './widthClass';
export { useLargeText } from './largeText';
