import { useEffect } from 'react';
import { create } from 'zustand';
import { beforeScreenChange } from '@/lib/tapGuard';
import type { Glyph } from './Icon';

/** What the strip can say, the most pressing first. */
export const STRIP_TOPICS = [
  'offline',
  'cancellations',
  'alarm',
  'failedList',
  'ready',
  'sound',
  'build',
] as const;
export type StripTopic = (typeof STRIP_TOPICS)[number];

export interface StripEntry {
  tone: 'accent' | 'late' | 'good' | 'plain';
  icon: Glyph;
  title: string;
  detail?: string;
  /** Shows a running age from this instant. */
  since?: string;
  /** A tap on the words. */
  onPress?: () => void;
  action?: { label: string; onPress: () => void; accessibilityLabel?: string; disabled?: boolean };
}

export const useStripEntries = create<{ [Topic in StripTopic]?: StripEntry | null }>(() => ({}));

/** How much of the top of the window the strip takes. */
export const useStripHeight = create<number>(() => 0);

function setEntry(topic: StripTopic, entry: StripEntry | null): void {
  beforeScreenChange();
  useStripEntries.setState({ [topic]: entry });
}

/** Puts `entry` in the strip above every screen and sheet, for as long as it is given. */
export function useStripEntry(topic: StripTopic, entry: StripEntry | null): void {
  useEffect(() => {
    if (!entry) return;
    setEntry(topic, entry);
    return () => setEntry(topic, null);
  }, [topic, entry]);
}
