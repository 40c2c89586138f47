import { houseSchema } from '@saoek/engine/house/parameters.js';

const PNG_SIGNATURE_BASE64 = 'iVBORw0KGgo=';

/**
 * Returns the rendering functions by name, for tests and scenes without a server. Renderings take the base64 `images`
 * in turn, and `uploadMedia` stores them.
 */
export function createMemoryHouseFunctions({ defineMetered, uploadMedia, images = [PNG_SIGNATURE_BASE64] }) {
  const renderings = new Map();

  async function renderHouse({ requestId: id, projectId, house }) {
    const { url: imageUrl } = await uploadMedia({ id, content: images[renderings.size % images.length] });
    const params = JSON.stringify(houseSchema.parse(house));
    const createdAt = Date.now();
    renderings.set(id, {
      id,
      projectId,
      params,
      imageUrl,
      savedAt: null,
      reportedAt: null,
      createdAt,
      updatedAt: createdAt,
    });
    return { rendering: renderings.get(id) };
  }

  function updateRendering(id, changes) {
    renderings.set(id, { ...renderings.get(id), ...changes, updatedAt: renderings.get(id).updatedAt + 1 });
    return { rendering: renderings.get(id) };
  }

  return {
    renderHouse: defineMetered('renderHouse', renderHouse),
    saveRendering: ({ renderingId }) => updateRendering(renderingId, { savedAt: Date.now() }),
    reportRendering: ({ requestId }) => updateRendering(requestId, { reportedAt: Date.now() }),
    deleteRendering: ({ renderingId }) => updateRendering(renderingId, { deleted: true }),
  };
}
