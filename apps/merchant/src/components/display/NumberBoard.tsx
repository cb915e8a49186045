import { countOf, type DisplayBoard } from '@roq/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Column, QrCode, Row, Text, type TextProps } from '@/components/ui';
import { monoSizeToFit } from '@/theme';

const MOST_EARLIER_CALLS = 8;
const MOST_NEXT = 5;

function Sized({ size, style, ...rest }: TextProps & { size: number }): ReactElement {
  return (
    <Text
      align="center"
      allowFontScaling={false}
      {...rest}
      style={[{ fontSize: size, lineHeight: size * 1.2 }, style]}
    />
  );
}

interface PartProps {
  board: DisplayBoard;
  /** A hundredth of the screen's shorter side, so that a phone and a TV show the same picture. */
  unit: number;
}

function Calling({ board, unit }: PartProps): ReactElement {
  const [latest, ...earlier] = board.called.map(({ label }) => label);
  const digits = latest ?? '–';
  return (
    <Card tinted={latest !== undefined} role="status" aria-label="Now calling" style={styles.main}>
      <Sized variant="eyebrow" tone={latest ? 'accent' : 'quiet'} size={4 * unit}>
        Now calling
      </Sized>
      <Sized
        variant="hero"
        tone={latest ? 'text' : 'quiet'}
        size={monoSizeToFit(digits.length, 70 * unit, (earlier.length > 4 ? 26 : 36) * unit)}
      >
        {digits}
      </Sized>
      <Row wrap justify="center" style={{ columnGap: 5 * unit }}>
        {earlier.slice(0, MOST_EARLIER_CALLS).map((number, index) => (
          <Sized key={index} variant="hero" size={(earlier.length > 4 ? 7 : 10) * unit}>
            {number}
          </Sized>
        ))}
      </Row>
    </Card>
  );
}

function UpNext({ board, unit }: PartProps): ReactElement {
  return (
    <Card role="group" aria-label="Up next" style={[styles.centred, { padding: 2 * unit }]}>
      <Sized variant="eyebrow" tone="quiet" size={Math.max(11, 2.6 * unit)}>
        {`Up next · ${countOf(board.waiting, 'party', 'parties')} waiting`}
      </Sized>
      <Row wrap justify="center" style={{ columnGap: 4.5 * unit, minHeight: 9 * unit }}>
        {board.nextLabels.slice(0, MOST_NEXT).map((number, index) => (
          <Sized key={index} variant="hero" size={7 * unit}>
            {number}
          </Sized>
        ))}
        {board.waiting === 0 && (
          <Sized tone="quiet" size={4 * unit}>
            Nobody is waiting
          </Sized>
        )}
      </Row>
    </Card>
  );
}

function Invitation({ board, unit, side }: PartProps & { side: number }): ReactElement {
  return (
    <Card style={[styles.centred, { gap: 2.5 * unit, padding: 3 * unit, minWidth: side }]}>
      {board.code && <QrCode value={board.code} size={side} label="Queue code" />}
      <Sized variant="heading" size={Math.max(15, 3.8 * unit)} style={{ maxWidth: side * 1.4 }}>
        {board.code ? 'Scan to take a number' : 'No new numbers right now'}
      </Sized>
    </Card>
  );
}

/** The whole of the door display, to be read from across a room. */
export function NumberBoard({ board }: { board: DisplayBoard }): ReactElement {
  const [{ width, height }, setArea] = useState({ width: 0, height: 0 });
  const landscape = width > height;
  const unit = Math.min(width, height, Math.max(width, height) / (landscape ? 1.4 : 1.8)) / 100;
  const gap = 3 * unit;
  return (
    <View
      onLayout={(event) => setArea(event.nativeEvent.layout)}
      style={[styles.fill, { gap, padding: gap }]}
    >
      {unit > 0 && (
        <>
          <Sized role="heading" aria-level={1} variant="flourish" size={6 * unit} numberOfLines={1}>
            {board.storeName}
          </Sized>
          <View style={[styles.fill, { gap, flexDirection: landscape ? 'row' : 'column' }]}>
            <Column grow style={{ gap }}>
              <Calling board={board} unit={unit} />
              <UpNext board={board} unit={unit} />
            </Column>
            <Invitation board={board} unit={unit} side={(landscape ? 48 : 46) * unit} />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  main: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 0, overflow: 'hidden' },
  centred: { alignItems: 'center', justifyContent: 'center' },
});
