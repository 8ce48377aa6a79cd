import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ScreenFooter } from '@/components/common/Screen';
import { useImportPicker } from '@/hooks/useImportPicker';
import { UnsupportedFileError } from '@/lib/unsupportedFileError';

const FAILURE_MESSAGE =
  'The file could not be read or saved. Check your free storage and choose it again.';

interface ImportErrorProps {
  error: unknown;
  /** Defaults to the picker of "Import data". */
  onChooseFile?(): void;
}

/** The content and footer of "Import data" after a failure, which has changed nothing. */
export function ImportError({ error, onChooseFile }: ImportErrorProps): ReactElement {
  const pickFiles = useImportPicker();
  const isUnsupported = error instanceof UnsupportedFileError;
  return (
    <>
      <EmptyState
        icon="file-alert-outline"
        tone="error"
        title={isUnsupported ? 'Unsupported file' : 'Nothing was imported'}
        message={isUnsupported ? error.message : FAILURE_MESSAGE}
      />
      <ScreenFooter>
        <Button label="Choose another file" size="large" onPress={onChooseFile ?? pickFiles} />
      </ScreenFooter>
    </>
  );
}
