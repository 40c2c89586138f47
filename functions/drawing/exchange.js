/** Returns the fields of `createExchange` for a `boqFromDrawing` request and its draft. */
export function describeDraftExchange({ requestId, drawingUrl, fileName, note }, { summary, items }, tokenCount) {
  const content = { blocks: [{ type: 'paragraph', text: summary }], draft: { fileName, items } };
  return {
    requestId,
    projectId: null,
    question: note || fileName,
    attachment: { url: drawingUrl, fileName },
    answer: { content, citations: [], tokenCount },
  };
}
