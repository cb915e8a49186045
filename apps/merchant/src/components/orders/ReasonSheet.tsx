import { fields } from '@roq/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Button, Choice, Row, Sheet, Text, TextField } from '@/components/ui';
import { useOffline } from '@/state/connection';

interface ReasonSheetProps {
  title: string;
  /** As for `Sheet`. */
  basis: string;
  /** What will happen. */
  consequence: string;
  /** The usual reasons, each one tap. */
  suggestions: string[];
  confirmLabel: string;
  /** Nothing is lost by it, so its button is not red. */
  harmless?: boolean;
  /** Resolves to nothing when it failed, and then the sheet stays with what was typed. */
  onConfirm: (reason: string) => Promise<unknown>;
  onClose: () => void;
  /** Above the reasons. */
  children?: ReactNode;
}

/** Asks why, with the usual reasons one tap away. */
export function ReasonSheet(props: ReasonSheetProps): ReactElement {
  const { title, basis, consequence, suggestions, confirmLabel, onConfirm, onClose } = props;
  const offline = useOffline();
  const [reason, setReason] = useState('');
  const [error, setError] = useState<string>();
  const [sending, setSending] = useState(false);

  function change(text: string): void {
    setReason(text);
    setError(undefined);
  }

  async function submit(): Promise<void> {
    const checked = fields.reason.safeParse(reason);
    if (!checked.success) return setError(checked.error.issues[0]?.message);
    setSending(true);
    if (await onConfirm(checked.data)) onClose();
    else setSending(false);
  }

  return (
    <Sheet
      title={title}
      basis={basis}
      onClose={onClose}
      dirty={reason.trim() !== '' && !suggestions.includes(reason)}
      footer={
        <Button
          large
          variant={props.harmless ? 'primary' : 'danger'}
          label={confirmLabel}
          loading={sending}
          disabled={offline}
          onPress={submit}
        />
      }
    >
      <Text tone="quiet">{consequence}</Text>
      {props.children}
      <Row wrap role="radiogroup" aria-label="Usual choices">
        {suggestions.map((suggestion) => (
          <Choice
            key={suggestion}
            role="radio"
            label={suggestion}
            selected={reason === suggestion}
            onPress={() => change(suggestion)}
          />
        ))}
      </Row>
      <TextField
        label="Reason"
        value={reason}
        error={error}
        onChangeText={change}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
