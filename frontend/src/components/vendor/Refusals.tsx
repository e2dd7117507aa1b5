import type { ReactElement } from 'react';
import { useOutbox } from '@/hooks/useOutbox';
import type { Entry } from '@/services/outbox/items';
import { dependantsOf } from '@/services/outbox/order';
import { RefusedCard } from '../outbox/RefusedCard';

/** The refused items that match, or that hold back one which does. */
export function Refusals({
  matches,
}: {
  matches: (entry: Entry) => boolean;
}): ReactElement {
  const { entries } = useOutbox();
  return (
    <>
      {entries.map((entry) => {
        if (entry.state !== 'refused') return null;
        const held = dependantsOf(entry, entries);
        return [entry, ...held].some(matches) ? (
          <RefusedCard key={entry.id} entry={entry} held={held} />
        ) : null;
      })}
    </>
  );
}
