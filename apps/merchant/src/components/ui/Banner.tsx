import type { ReactElement } from 'react';
import { makeStyles, radius, size, space, useLargeText } from '@/theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type Glyph } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface BannerProps {
  icon: Glyph;
  title: string;
  detail?: string;
  /** `accent` asks for a hand, `late` warns, `quiet` only informs. */
  tone?: 'accent' | 'late' | 'quiet';
  action?: ButtonProps;
}

/** A standing fact about the screen that it sits in. */
export function Banner({ icon, title, detail, tone = 'quiet', action }: BannerProps): ReactElement {
  const styles = useStyles();
  const stacked = useLargeText();
  const button = action && <Button variant="text" {...action} style={stacked && styles.below} />;
  return (
    <Row role="status" gap="md" style={[styles.banner, styles[tone], action && styles.withAction]}>
      {!stacked && <Icon glyph={icon} tone={tone} />}
      <Column grow gap="none" style={styles.words}>
        <Text variant="strong">{title}</Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
        {stacked && button}
      </Column>
      {!stacked && button}
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  banner: {
    minHeight: size.control,
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  withAction: { paddingRight: space.xs },
  below: { alignSelf: 'flex-start', marginLeft: -space.md },
  words: { paddingVertical: space.md },
  accent: { backgroundColor: colors.tint, borderColor: colors.accentFill },
  late: { backgroundColor: colors.lateTint, borderColor: colors.late },
  quiet: { backgroundColor: colors.card, borderColor: colors.hairline },
}));
