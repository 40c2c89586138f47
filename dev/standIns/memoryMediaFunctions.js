import { formatMediaUrl } from '@saoek/engine/media.js';
import { ServiceError } from '../../services/serviceError';

/** Returns the three media functions by name, for tests and scenes without a server. `storedMedia` maps URL to file. */
export function createMemoryMediaFunctions(storedMedia = new Map()) {
  return {
    async uploadMedia(media) {
      const url = formatMediaUrl(media.id);
      storedMedia.set(url, media);
      return { url };
    },

    async downloadMedia({ url }) {
      if (!storedMedia.has(url)) throw new ServiceError('mediaMissing');
      return storedMedia.get(url);
    },

    async deleteMedia({ url }) {
      storedMedia.delete(url);
      return {};
    },
  };
}
