import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/** A form that covers more than this share of the list is scrolled away when a run starts. */
const MAX_VISIBLE_FORM_SHARE = 0.35;

export interface RevealedRun {
  id: string;
  isRunning: boolean;
  hasResult: boolean;
}

interface ResultRevealOptions {
  listRef: RefObject<FlashListRef<unknown> | null>;
  scrollOffset: RefObject<number>;
  run: RevealedRun | undefined;
  /** 0 when the form is not in the list. */
  formHeight: number;
  listHeight: number;
}

/** Returns the list props that scroll a new run's result into view, unless the user scrolls. */
export function useResultReveal({
  listRef,
  scrollOffset,
  run,
  formHeight,
  listHeight,
}: ResultRevealOptions): Pick<
  FlashListProps<unknown>,
  'contentContainerStyle' | 'onScrollBeginDrag'
> {
  const isMotionReduced = useReducedMotion();
  const runId = run?.id;
  const isRunning = run?.isRunning ?? false;
  // A result that was there before the screen opened stays under the form.
  const settledRunId = useRef(isRunning ? undefined : runId);
  const resultOffset = formHeight > listHeight * MAX_VISIBLE_FORM_SHARE ? formHeight : 0;

  useEffect(() => {
    if (runId === undefined || runId === settledRunId.current) return undefined;
    // The next frame has the new content height, to which the list limits the offset.
    const frame = requestAnimationFrame(() => {
      if (!isRunning) settledRunId.current = runId;
      if (resultOffset === 0 || Math.floor(scrollOffset.current) > resultOffset) return;
      listRef.current?.scrollToOffset({ offset: resultOffset, animated: !isMotionReduced });
    });
    return () => cancelAnimationFrame(frame);
  }, [listRef, scrollOffset, runId, isRunning, resultOffset, isMotionReduced]);

  return {
    // Makes room to scroll to a short result. A failure keeps the form in view.
    contentContainerStyle: {
      minHeight: isRunning || run?.hasResult ? listHeight + resultOffset : 0,
    },
    onScrollBeginDrag: () => {
      settledRunId.current = runId;
    },
  };
}
