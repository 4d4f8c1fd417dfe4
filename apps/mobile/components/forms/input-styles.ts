import { paletteStyles } from '@/theme/styles';
import { radius, size, space, typeScale } from '@/theme/tokens';

/** The box that every kind of input sits in. */
export const useInputStyles = paletteStyles((palette) => ({
  box: {
    minHeight: size.field,
    paddingHorizontal: space.lg,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: palette.separator,
    backgroundColor: palette.card,
  },
  // No line height: on iOS it pushes a single line off centre.
  text: {
    fontFamily: typeScale.body.fontFamily,
    fontSize: typeScale.body.fontSize,
    color: palette.text,
  },
  focused: {
    borderColor: palette.blue,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: palette.blue,
  },
  invalid: { borderColor: palette.red, outlineColor: palette.red },
}));
