import { useEffect, useRef } from 'react';
import { useDialogs } from '../context/DialogContext';
import { useServiceContext } from '../context/ServiceContext';
import { discardPickedImages, pickImage } from '../services/imageService';
import { useAsyncAction } from './useAsyncAction';

const CAMERA_DENIED_PROMPT = {
  title: 'No camera access',
  message: 'Allow camera access in Settings or choose from your library.',
  confirmLabel: 'Open Settings',
  cancelLabel: 'Not now',
};

/**
 * Returns `[openPicker, isPicking]` for a form. `openPicker()` offers the camera and the library under `title`, then
 * calls `onPicked(imageName)`. The name displays like a saved image's. Save it through `saveWithImages`: images that
 * are still unsaved when the component unmounts are discarded.
 */
export function useImagePicker({ title, format = 'jpg', onPicked }) {
  const context = useServiceContext();
  const { requestConfirmation, showMenu } = useDialogs();
  const pickedNamesRef = useRef([]);

  useEffect(() => {
    const pickedNames = pickedNamesRef.current;
    return () => {
      discardPickedImages(context, pickedNames);
    };
  }, [context]);

  async function pickFromSource(source) {
    const { status, imageName } = await pickImage(context, { source, format });
    if (status === 'picked') {
      pickedNamesRef.current.push(imageName);
      onPicked(imageName);
    } else if (status === 'denied' && (await requestConfirmation(CAMERA_DENIED_PROMPT))) {
      await context.device.links.openSettings();
    }
  }

  return useAsyncAction(() =>
    showMenu({
      title,
      items: [
        { icon: 'camera', label: 'Take a photo', onSelect: () => pickFromSource('camera') },
        { icon: 'image', label: 'Choose from library', onSelect: () => pickFromSource('library') },
      ],
    }),
  );
}
