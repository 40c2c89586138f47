const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

export function escapeHtml(text) {
  return text.replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

const SCRIPT_TAGS = { subscript: 'sub', superscript: 'sup' };

/** Content is a string, or a list of spans `{ text, script?, isStrong? }`. */
export function getPlainText(content) {
  return typeof content === 'string' ? content : content.map((span) => span.text).join('');
}

function renderSpan({ text, script, isStrong }) {
  const tag = isStrong ? 'b' : SCRIPT_TAGS[script];
  return tag ? `<${tag}>${escapeHtml(text)}</${tag}>` : escapeHtml(text);
}

export function renderContent(content) {
  return typeof content === 'string' ? escapeHtml(content) : content.map(renderSpan).join('');
}
