import type { ReactElement } from 'react';
import type { Path } from 'react-hook-form';
import { Button, Card, Row, Text } from '@/components/ui';
import type { Clashes } from './useSharedForm';

export interface ClashNoticeProps<Values> {
  clashes: Clashes<Values>;
  /** A field's name and its value, in words. */
  describe: (field: Path<Values>, values: Values) => [name: string, value: string];
}

/** Asks about one clash at a time. */
export function ClashNotice<Values>({
  clashes: { fields, theirs, settle },
  describe,
}: ClashNoticeProps<Values>): ReactElement | null {
  const [field] = fields;
  if (field === undefined) return null;
  const [name, value] = describe(field, theirs);
  return (
    <Card tinted role="alert">
      <Text variant="strong">{name} was changed on another device</Text>
      <Text numberOfLines={6}>Theirs: {value || 'empty'}</Text>
      <Row wrap>
        <Button grow variant="outline" label="Use theirs" onPress={() => settle(field, 'theirs')} />
        <Button grow variant="outline" label="Keep mine" onPress={() => settle(field, 'mine')} />
      </Row>
    </Card>
  );
}
