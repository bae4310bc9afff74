import type { StoreChange } from '@/lib/storage/change';
import type { Source } from '@/utils/signal';

/** What screens show besides the store. `network` also fires when the app comes to the front. */
type LiveTopic = 'settings' | 'holds' | 'syncActivity' | 'network';

export type Change = StoreChange | { topic: LiveTopic };
export type Topic = Change['topic'];

export function mergeChanges(stored: Source<StoreChange>, live: Record<LiveTopic, Source[]>): Source<Change> {
  return {
    subscribe(listener) {
      const subscriptions = (Object.keys(live) as LiveTopic[]).flatMap((topic) =>
        live[topic].map((source) => source.subscribe(() => listener({ topic }))),
      );
      subscriptions.push(stored.subscribe(listener));
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
