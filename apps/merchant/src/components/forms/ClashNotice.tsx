import type { ReactElement } from 'react';
import { Button, Card, Row, Text } from '@/components/ui';
import type { Clash } from './useEditor';

export function ClashNotice({ name, theirs, settle }: Clash): ReactElement {
  return (
    <Card tinted role="alert">
      <Text variant="strong">{name} was changed on another device</Text>
      <Text numberOfLines={6}>Theirs: {theirs || 'empty'}</Text>
      <Row wrap>
        <Button grow variant="outline" label="Use theirs" onPress={() => settle('theirs')} />
        <Button grow variant="outline" label="Keep mine" onPress={() => settle('mine')} />
      </Row>
    </Card>
  );
}
