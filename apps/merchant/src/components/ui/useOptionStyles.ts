import { makeStyles, radius, space } from '@/theme';

/** The box that a segment and a choice share. */
export const useOptionStyles = makeStyles((colors) => ({
  option: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  box: {
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  share: { flexGrow: 1 },
  chosen: { borderColor: colors.accentFill, backgroundColor: colors.tint },
}));
