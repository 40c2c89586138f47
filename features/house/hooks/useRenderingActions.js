import { detectMime } from '@saoek/engine/media.js';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDatabase } from '../../../hooks/useRecords';
import { useServices } from '../../../hooks/useServices';
import { useMediaStore } from '../../../hooks/useSession';
import { showToast } from '../../../hooks/useToast';
import { createFileName } from '../../../utils/fileName';
import { storeRendering } from '../services/renderingRepository';

const EXTENSIONS = { 'image/jpeg': 'jpg', 'image/png': 'png', 'image/webp': 'webp' };

/**
 * Returns the mutations `saving`, `sharing` and `deletion` of `rendering`, and `sendReport(reason)`.
 * A shared file is named `projectName`.
 */
export function useRenderingActions(rendering, projectName) {
  const { t } = useTranslation('house');
  const services = useServices();
  const database = useDatabase();
  const mediaStore = useMediaStore();

  async function changeRendering(functionName, data = { renderingId: rendering.id }) {
    const response = await services.functions.call(functionName, data);
    await storeRendering(database, response.rendering);
  }

  async function shareImage() {
    const bytes = await mediaStore.get(rendering.imageUrl);
    const mime = detectMime(bytes);
    await services.sharing.shareFile({ fileName: createFileName(projectName, EXTENSIONS[mime]), bytes, mime });
  }

  return {
    saving: useMutation({
      mutationFn: () => changeRendering('saveRendering'),
      onSuccess: () => showToast({ message: t('savedToGallery') }),
      onError: () => showToast({ message: t('gallerySaveFailed') }),
    }),
    sharing: useMutation({ mutationFn: shareImage, onError: () => showToast({ message: t('shareFailed') }) }),
    sendReport: (reason) => changeRendering('reportRendering', { requestId: rendering.id, reason }),
    deletion: useMutation({
      mutationFn: async () => {
        await changeRendering('deleteRendering');
        await mediaStore.removeLater(rendering.imageUrl);
      },
    }),
  };
}
