import { useEffect, useRef } from 'react';
import { FlatList } from 'react-native';
import { screenContentStyle } from '../../../components/common/Screen';
import { spacing } from '../../../constants/theme';
import { QuestionBubble } from './QuestionBubble';
import { Reply } from './Reply';

const LAYOUT_DELAY_MS = 150;

/** Scrolls to the last question, so that a long reply is read from its start, or to the `pendingExchange` element. */
export function MessageList({ messages, pendingExchange, emptyState }) {
  const list = useRef(null);
  const timer = useRef(null);
  const questionIndex = messages.findLastIndex((message) => message.role === 'user');
  const isPending = Boolean(pendingExchange);

  function renderMessage({ item, index }) {
    if (item.role === 'user')
      return <QuestionBubble text={item.text} fileName={JSON.parse(item.content)?.attachment.fileName} />;
    return <Reply message={item} isLatest={index === messages.length - 1} />;
  }

  function scrollAfterLayout(index) {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => {
      if (index === null) list.current?.scrollToEnd();
      else if (index >= 0) list.current?.scrollToIndex({ index, viewOffset: spacing.md });
    }, LAYOUT_DELAY_MS);
  }

  /** The row is not rendered yet. Scrolling near it renders it. */
  function approachIndex({ index, averageItemLength }) {
    list.current.scrollToOffset({ offset: index * averageItemLength, animated: false });
    if (averageItemLength > 0) scrollAfterLayout(index);
  }

  useEffect(() => {
    scrollAfterLayout(isPending ? null : questionIndex);
    return () => clearTimeout(timer.current);
  }, [isPending, questionIndex]);

  return (
    <FlatList
      ref={list}
      data={messages}
      renderItem={renderMessage}
      ListEmptyComponent={isPending ? null : emptyState}
      ListFooterComponent={pendingExchange}
      onScrollToIndexFailed={approachIndex}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={screenContentStyle}
    />
  );
}
