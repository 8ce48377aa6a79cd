import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { ScreenContent, ScreenFooter } from '@/components/common/Screen';
import { goBack } from '@/hooks/goBack';
import { useFormatter } from '@/hooks/useFormatter';
import type { Transfer } from '@/hooks/useTransfer';
import { UnsupportedFileError } from '@/lib/unsupportedFileError';
import { describeFailure } from './describeFailure';
import { ImportError } from './ImportError';
import { SavingProgress } from './ImportProgress';

export function NothingNewNotice(): ReactElement {
  return (
    <Notice
      icon="check-circle-outline"
      tone="positive"
      title="Nothing new to import"
      message="Every usable item is already in Waywiser."
    />
  );
}

interface ImportFooterProps {
  /** What the button imports, such as "3 rides"; empty while nothing is chosen. */
  subject: string;
  /** The button becomes "Done". */
  hasNothingNew: boolean;
  isDisabled?: boolean;
  onImport(): void;
}

export function ImportFooter({
  subject,
  hasNothingNew,
  isDisabled = false,
  onImport,
}: ImportFooterProps): ReactElement {
  return (
    <ScreenFooter>
      {hasNothingNew ? (
        <Button label="Done" size="large" onPress={goBack} />
      ) : (
        <Button
          label={`Import ${subject}`.trim()}
          size="large"
          isDisabled={isDisabled || subject === ''}
          onPress={onImport}
        />
      )}
    </ScreenFooter>
  );
}

interface ImportPreviewProps extends Pick<ImportFooterProps, 'subject' | 'hasNothingNew'> {
  transfer: Transfer<unknown>;
  /** The cards that say what the import will do. */
  children: ReactNode;
}

/** Asks the rider to confirm `transfer`, shows its progress, and returns if it does not finish. */
export function ImportPreview({
  transfer: { start, cancel, isRunning, fraction, error },
  subject,
  hasNothingNew,
  children,
}: ImportPreviewProps): ReactElement {
  const formatter = useFormatter();
  if (error instanceof UnsupportedFileError) return <ImportError error={error} />;
  if (isRunning) return <SavingProgress fraction={fraction} onCancel={cancel} />;
  return (
    <>
      <ScreenContent>
        {error && (
          <Notice
            icon="alert-circle-outline"
            tone="error"
            title="Nothing was imported"
            message={describeFailure(formatter, error)}
          />
        )}
        {hasNothingNew && <NothingNewNotice />}
        {children}
      </ScreenContent>
      <ImportFooter subject={subject} hasNothingNew={hasNothingNew} onImport={start} />
    </>
  );
}
