import type { ReactElement } from 'react';
import { Notice } from '@/components/common/Notice';
import { useLocationAccess } from '@/hooks/useLocationAccess';
import { useIsRideActive, useRecorder } from '@/hooks/useRecorder';
import { StartPrompt } from './StartPrompt';

/** Shows the most serious threat to the running ride, if there is one. */
export function RecordingNotices(): ReactElement | null {
  const isRideActive = useIsRideActive();
  const access = useLocationAccess();
  const isInterrupted = useRecorder((state) => state.isInterrupted);
  const hasWriteFailure = useRecorder((state) => state.hasWriteFailure);
  const updateMode = useRecorder((state) => state.updateMode);

  if (!isRideActive || isInterrupted) return null;
  if (hasWriteFailure) {
    return (
      <Notice
        tone="error"
        icon="content-save-alert-outline"
        title="Your ride is not being saved"
        message="Keep Waywiser open and free some storage. Nothing is lost so far."
      />
    );
  }
  if (access && access !== 'granted') return <StartPrompt blocker={access} />;
  if (updateMode === 'background') return null;
  return updateMode === 'foregroundOnly' ? (
    <Notice
      icon="cellphone-lock"
      title="Keep Waywiser on screen"
      message="Your phone does not allow recording in the background."
    />
  ) : (
    <Notice
      tone="error"
      icon="crosshairs-off"
      title="GPS did not start"
      message="Switch location off and on again to carry on recording."
    />
  );
}
