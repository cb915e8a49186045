import type { MenuPreview, PreviewQuery } from '@roq/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement } from 'react';
import { usePreviewMenu } from '@/api/menuImport';
import { Banner } from '@/components/ui';
import type { MenuFile } from '@/device/menuFile';
import { useBackStep } from '@/lib/useBackStep';
import { ColumnsStep } from './ColumnsStep';
import { ReviewStep } from './ReviewStep';
import { SourceStep } from './SourceStep';

interface Reading {
  file: MenuFile;
  preview: MenuPreview;
  choosingColumns: boolean;
}

/** Pick or paste, say which column is which if that is not plain, then check and import. */
export function ImportScreen(): ReactElement {
  const previewing = usePreviewMenu();
  const [pasted, setPasted] = useState('');
  const [reading, setReading] = useState<Reading>();

  async function read(file: MenuFile, query?: PreviewQuery): Promise<void> {
    const preview = await previewing.run({ file, query });
    if (preview) setReading({ file, preview, choosingColumns: preview.format === null });
  }

  function startOver(): void {
    previewing.reset();
    setReading(undefined);
  }
  useBackStep(reading?.choosingColumns ?? false, startOver);

  const { error, pending } = previewing;
  const failure = error && (
    <Banner icon={CircleAlert} tone="late" title="That was not read" detail={error.message} />
  );
  if (!reading) {
    return (
      <SourceStep
        pasted={pasted}
        onPaste={setPasted}
        reading={pending}
        failure={failure}
        onRead={read}
      />
    );
  }
  const { file, preview } = reading;
  if (reading.choosingColumns) {
    return (
      <ColumnsStep
        key={preview.sheet}
        preview={preview}
        reading={pending}
        failure={failure}
        onRead={(query) => read(file, query)}
        onStartOver={startOver}
      />
    );
  }
  return (
    <ReviewStep
      fileName={file.name}
      preview={preview}
      onChooseColumns={() => setReading({ ...reading, choosingColumns: true })}
      onStartOver={startOver}
    />
  );
}
