import type { ReactElement } from 'react';
import { Notice } from '@/components/common/Notice';
import { useRecordingProblem } from '@/hooks/useRecordingProblem';
import { StartPrompt } from './StartPrompt';

/** Shows the most serious threat to the running ride, if there is one. */
export function RecordingNotices(): ReactElement | null {
  const problem = useRecordingProblem();
  switch (problem) {
    case null:
      return null;
    case 'writeFailure':
      return (
        <Notice
          tone="error"
          icon="content-save-alert-outline"
          title="Your ride is not being saved"
          message="Keep Waywiser open and free some storage. Nothing is lost so far."
        />
      );
    case 'foregroundOnly':
      return (
        <Notice
          icon="cellphone-lock"
          title="Keep Waywiser on screen"
          message="Your phone does not allow recording in the background."
        />
      );
    case 'noUpdates':
      return (
        <Notice
          tone="error"
          icon="crosshairs-off"
          title="GPS did not start"
          message="Switch location off and on again to carry on recording."
        />
      );
    default:
      return <StartPrompt blocker={problem} />;
  }
}
