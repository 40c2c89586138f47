import { useQuery } from '@tanstack/react-query';
import { useMediaStore } from '../../../hooks/useSession';

export function getImageQuery(mediaStore, { imageUrl }) {
  return {
    queryKey: ['renderingImage', imageUrl],
    queryFn: () => mediaStore.getFileUri(imageUrl),
  };
}

/** Queries the file URI of the image of `rendering`. */
export function useRenderingImage(rendering) {
  return useQuery(getImageQuery(useMediaStore(), rendering));
}
