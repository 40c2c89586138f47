const TITLE_LENGTH = 80;

export function truncateText(text, characterCount) {
  return [...text].slice(0, characterCount).join('');
}

/**
 * Returns `{ thread, messages }` after one question and its `answer`, which is `{ content, citations, tokenCount }`. The
 * app renders `content`, `{ blocks, ... }`, and the message's `text` is its plain form. A new `thread` has only an `id`.
 * The optional `attachment` of the question is `{ url, fileName }`.
 */
export function createExchangeRecords({ thread, askedAt, requestId, projectId, question, attachment, answer }) {
  const answeredAt = askedAt + 1;
  const createMessage = (role, time, fields) => ({
    id: `${requestId}-${role}`,
    threadId: thread.id,
    requestId,
    projectId,
    role,
    content: null,
    citations: '[]',
    tokens: 0,
    reportedAt: null,
    createdAt: time,
    updatedAt: time,
    deleted: false,
    ...fields,
  });
  return {
    thread: {
      id: thread.id,
      title: thread.title ?? truncateText(question, TITLE_LENGTH),
      projectId: projectId ?? thread.projectId ?? null,
      createdAt: thread.createdAt ?? askedAt,
      updatedAt: answeredAt,
      deleted: false,
    },
    messages: [
      createMessage('user', askedAt, { text: question, content: attachment ? JSON.stringify({ attachment }) : null }),
      createMessage('assistant', answeredAt, {
        text: answer.content.blocks.map((block) => block.text).join('\n'),
        content: JSON.stringify(answer.content),
        citations: JSON.stringify(answer.citations),
        tokens: answer.tokenCount,
      }),
    ],
  };
}
