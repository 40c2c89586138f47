/** The name by which a prompt calls each language of the app. */
export const LANGUAGE_NAMES = { th: 'Thai', en: 'English' };
