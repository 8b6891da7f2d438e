import { useState } from 'react';

/** Playback state over `stepCount` steps. `seekCount` changes whenever a step has to start from its beginning. */
export function usePlayback(stepCount, startsPlaying) {
  const [status, setStatus] = useState(startsPlaying ? 'playing' : 'paused');
  const [{ stepIndex, seekCount }, setPosition] = useState({ stepIndex: 0, seekCount: 0 });

  function seekToStep(index, nextStatus) {
    setPosition({ stepIndex: index, seekCount: seekCount + 1 });
    setStatus(nextStatus);
  }

  function togglePlayback() {
    if (status === 'ended') seekToStep(0, 'playing');
    else setStatus(status === 'playing' ? 'paused' : 'playing');
  }

  function handleStepEnd() {
    if (stepIndex < stepCount - 1) seekToStep(stepIndex + 1, 'playing');
    else setStatus('ended');
  }

  return {
    status,
    stepIndex,
    seekCount,
    togglePlayback,
    handleStepEnd,
    showStep: (index) => seekToStep(index, 'paused'),
  };
}
