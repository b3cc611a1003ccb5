/** Most runs end within this time, and so are drawn only once they have been measured. */
const FLUSH_DELAY_MS = 1000;

export interface EventBuffer<Event> {
  emit: (event: Event) => void;
  flush: () => void;
}

/**
 * Delays events on their way to `emit`. DNS and first byte are timed on the JavaScript thread, so
 * drawing one hop while the next is in flight would add the render time to its phases.
 */
export function createEventBuffer<Event>(emit: (event: Event) => void): EventBuffer<Event> {
  const events: Event[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flush(): void {
    clearTimeout(timer);
    for (const event of events.splice(0)) emit(event);
  }

  return {
    flush,
    emit(event) {
      if (events.length === 0) timer = setTimeout(flush, FLUSH_DELAY_MS);
      events.push(event);
    },
  };
}
