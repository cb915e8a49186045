import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { size, space, useColors } from '@/theme';
import { Row } from './Layout';
import { Text } from './Text';

interface BrokenLineProps {
  borderStyle: 'dotted' | 'dashed';
  borderColor: string;
  style?: StyleProp<ViewStyle>;
}

/** iOS breaks a border only when all four sides have one, so this shows the top of a whole box. */
function BrokenLine({ style, ...border }: BrokenLineProps): ReactElement {
  return (
    <View style={[styles.window, style]}>
      <View style={[styles.box, border]} />
    </View>
  );
}

/** The dots between a name and its figure. Put it between them in a `Row`. */
export function Leader(): ReactElement {
  const colors = useColors();
  return <BrokenLine borderStyle="dotted" borderColor={colors.outline} style={styles.leader} />;
}

interface LeaderRowProps {
  figure: ReactNode;
  children: ReactNode;
}

/** Words, dots and a figure. The figure takes a line of its own sooner than squeeze the words. */
export function LeaderRow({ figure, children }: LeaderRowProps): ReactElement {
  return (
    <Row wrap tight>
      {children}
      <Row style={styles.figure}>
        <Leader />
        {figure}
      </Row>
    </Row>
  );
}

/** Where a paper ticket would be torn off. */
export function TearLine(): ReactElement {
  const colors = useColors();
  return <BrokenLine borderStyle="dashed" borderColor={colors.hairline} />;
}

interface SectionHeadingProps {
  title: string;
  count?: number;
  /** A control at the end of the line. */
  action?: ReactNode;
}

export function SectionHeading({ title, count, action }: SectionHeadingProps): ReactElement {
  return (
    <Row style={action ? styles.tall : styles.heading}>
      <Text role="heading" aria-level={2} variant="eyebrow" tone="quiet" style={styles.title}>
        {count === undefined ? title : `${title} · ${count}`}
      </Text>
      <Leader />
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  window: { height: 1, overflow: 'hidden' },
  box: { height: 4, borderWidth: 1, marginHorizontal: -1 },
  leader: { flex: 1, minWidth: space.md, marginTop: space.sm, opacity: 0.7 },
  figure: { flexGrow: 1, maxWidth: '100%', justifyContent: 'flex-end' },
  heading: { paddingTop: space.xs },
  tall: { minHeight: size.target },
  title: { flexShrink: 1 },
});
