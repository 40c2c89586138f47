import { useQuery } from '@tanstack/react-query';
import { useMediaStore } from '../../../hooks/useSession';

/** The query runs offline too, because it reads the device's cache first. */
export function getImageQuery(mediaStore, { imageUrl }) {
  return {
    queryKey: ['renderingImage', imageUrl],
    queryFn: () => mediaStore.getFileUri(imageUrl),
    networkMode: 'always',
    retry: false,
  };
}

/** Queries the file URI of the image of `rendering`. */
export function useRenderingImage(rendering) {
  return useQuery(getImageQuery(useMediaStore(), rendering));
}
