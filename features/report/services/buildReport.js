import { FONT_ASSETS } from '../../../constants/fonts';
import { yieldToUi } from '../../../utils/scheduling';
import { renderReport } from './document/renderReport';

const FONTS = [
  { family: 'Report Latin', weight: 400, asset: FONT_ASSETS.Inter_400Regular },
  { family: 'Report Latin', weight: 600, asset: FONT_ASSETS.Inter_600SemiBold },
  { family: 'Report Thai', weight: 400, asset: FONT_ASSETS.NotoSansThai_400Regular },
  { family: 'Report Thai', weight: 600, asset: FONT_ASSETS.NotoSansThai_600SemiBold },
];

function loadFonts(files) {
  return Promise.all(
    FONTS.map(async ({ asset, ...font }) => ({ ...font, base64: await files.readAssetBase64(asset) })),
  );
}

/** A combined report takes the name of its first project, which is the structure that the others derive from. */
export function getReportName(chapters) {
  return chapters[0].project.name;
}

/** Returns the `html` and `pageCount` of the report of `projectId` on `chapters`. Throws if a chapter is stale. */
export async function buildReport({ files, i18n }, { projectId, chapters, language, detail }) {
  const staleChapter = chapters.find((chapter) => chapter.isStale);
  if (staleChapter) throw new Error(`Project ${staleChapter.project.id} is stale and cannot be reported.`);

  const fonts = await loadFonts(files);
  const contents = [];
  for (const { project, createContent } of chapters) {
    await yieldToUi();
    const t = i18n.getFixedT(language, project.tool);
    contents.push({ name: project.name, toolName: t(`tool.${project.tool}.name`), ...createContent({ t, detail }) });
  }
  const { site, owner } = chapters.find((chapter) => chapter.project.id === projectId).project;
  const project = { name: getReportName(chapters), site, owner };
  const t = i18n.getFixedT(language, 'report');
  return renderReport({ t, project, chapters: contents, detail, createdAt: Date.now(), fonts });
}
