import { useCallback, useState } from 'react';

/** Returns a view's `{ width, height }`, starting from `estimate`, and the `onLayout` handler that measures it. */
export function useLayoutSize(estimate) {
  const [size, setSize] = useState(estimate);
  const onLayout = useCallback(({ nativeEvent: { layout } }) => {
    // A hidden view reports a width of zero.
    if (layout.width === 0) return;
    const { width, height } = layout;
    setSize((current) => (current.width === width && current.height === height ? current : { width, height }));
  }, []);
  return [size, onLayout];
}
