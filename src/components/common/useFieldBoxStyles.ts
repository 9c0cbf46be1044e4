import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, sizes } from '../../styles/layout';

/** The outlined box that text fields and select fields share. */
export const useFieldBoxStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
  focused: { borderColor: colors.foreground },
  invalid: { borderColor: colors.danger },
}));
