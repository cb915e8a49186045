import { stopwatchText } from '@roq/domain';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useNow } from '@/api/time';
import { Column, Icon, Row, Tappable, Text, useSteady } from '@/components/ui';
import {
  STRIP_TOPICS,
  useStripEntries,
  useStripHeight,
  type StripEntry,
  type StripTopic,
} from '@/components/ui/stripEntries';
import { beforeScreenChange } from '@/lib/tapGuard';
import { makeStyles, radius, size, space, useWidthClass } from '@/theme';

type Entry = StripEntry & { topic: StripTopic };

const INKS = { accent: 'onAccent', late: 'page', good: 'page', plain: 'page' } as const;
const SHOWN_IN_FULL = { compact: 1, medium: 2, expanded: 3 };
const MOST_ICONS = 2;
/** The strip stands above every screen, and must leave room for it. */
const LARGEST_TEXT = 1.25;

function Age({ since }: { since: string }): string {
  return stopwatchText(useNow() - Date.parse(since));
}

function FullEntry({ entry, crowded }: { entry: Entry; crowded: boolean }): ReactElement {
  const styles = useStyles();
  const { topic, tone, icon, title, detail, since, onPress, action } = entry;
  const ink = { tone: INKS[tone], maxFontSizeMultiplier: LARGEST_TEXT };
  const Words = onPress ? Tappable : View;
  return (
    <Row role="alert" testID={topic} gap="none" style={[styles.entry, styles[tone]]}>
      <Words onPress={onPress} style={styles.words}>
        {!crowded && <Icon glyph={icon} tone={ink.tone} />}
        <Column grow gap="none">
          <Text {...ink} variant={crowded ? 'label' : 'strong'} numberOfLines={2}>
            {title}
          </Text>
          <Row>
            {detail ? (
              <Text {...ink} variant="caption" numberOfLines={1} style={styles.detail}>
                {detail}
              </Text>
            ) : null}
            {since ? (
              <Text {...ink} aria-hidden variant="numberSmall">
                <Age since={since} />
              </Text>
            ) : null}
          </Row>
        </Column>
      </Words>
      {action && (
        <Tappable
          aria-label={action.accessibilityLabel}
          meaning={`${title} ${detail}`}
          disabled={action.disabled}
          onPress={() => action.onPress()}
          style={styles.action}
        >
          <Text variant="strong" maxFontSizeMultiplier={LARGEST_TEXT}>
            {action.label}
          </Text>
        </Tappable>
      )}
    </Row>
  );
}

function noteHeight({ nativeEvent }: LayoutChangeEvent): void {
  beforeScreenChange();
  useStripHeight.setState(nativeEvent.layout.height, true);
}

/** One row for all that needs attention. What does not fit is an icon, which a tap opens out. */
export function AlertStrip(): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const room = SHOWN_IN_FULL[useWidthClass()];
  const given = useStripEntries();
  const entries = STRIP_TOPICS.flatMap((topic) => (given[topic] ? { ...given[topic], topic } : []));
  // A choice lasts only until the entries change, so that it hides nothing more pressing.
  const among = entries.map(({ topic }) => topic).join();
  const [chosen, choose] = useState({ among, first: 0 });
  if (chosen.among !== among) choose({ among, first: 0 });
  const turned = [...entries.slice(chosen.first), ...entries.slice(0, chosen.first)];
  const icons = turned.slice(room, room + MOST_ICONS);
  // Its coming and going moves the whole screen, so that waits for a pause in the tapping.
  const shown = useSteady(entries.length > 0);

  return (
    <View onLayout={noteHeight} style={[styles.place, { top, left, right }]}>
      {shown && (
        <Row role="region" aria-label="Alerts" gap="xxs" align="stretch" style={styles.strip}>
          {turned.slice(0, room).map((entry) => (
            <FullEntry key={entry.topic} entry={entry} crowded={icons.length > 0} />
          ))}
          {icons.map((entry) => (
            <Tappable
              key={entry.topic}
              testID={entry.topic}
              aria-label={`Show: ${entry.title}`}
              onPress={() => choose({ among, first: entries.indexOf(entry) })}
              style={[styles.icon, styles[entry.tone]]}
            >
              <Icon glyph={entry.icon} tone={INKS[entry.tone]} />
            </Tappable>
          ))}
          {entries.length === 0 && (
            <View style={styles.words}>
              <Icon glyph={Check} tone="good" />
              <Text variant="strong" maxFontSizeMultiplier={LARGEST_TEXT}>
                All clear
              </Text>
            </View>
          )}
        </Row>
      )}
    </View>
  );
}

/** Keeps the screens below the strip, which is drawn apart so that no sheet covers it. */
export function StripRoom(): ReactElement {
  return <View style={{ height: useStripHeight() }} />;
}

const useStyles = makeStyles((colors) => ({
  place: { position: 'absolute' },
  strip: { minHeight: size.mainAction, backgroundColor: colors.card },
  entry: { flex: 1 },
  accent: { backgroundColor: colors.accentFill },
  late: { backgroundColor: colors.late },
  good: { backgroundColor: colors.good },
  plain: { backgroundColor: colors.text },
  words: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  detail: { flexShrink: 1 },
  action: {
    justifyContent: 'center',
    marginRight: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  icon: { alignItems: 'center', justifyContent: 'center' },
}));
