import type { HistoryEntry, Outcome } from '@reply-coach/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { failureCode } from '../services/apiError';
import type { StreamOptions } from '../services/stream';
import { type AiCall, type SentAttempt, useAiCall } from './useAiCall';
import { useDraft } from './useDraft';
import { useHistoryCache, useHistoryEntry } from './useHistory';

interface StreamedEntry<Request, Part, Entry> extends AiCall<Request> {
  /** What has arrived of the pending answer. */
  parts: Part[];
  /** The last finished answer, which survives a restart. */
  entry: Entry | undefined;
}

/** A generation or an analysis, from its first streamed part to its place in History. */
export function useStreamedEntry<Request, Part, Entry extends HistoryEntry>(
  kind: Entry['kind'],
  call: (request: Request, options: StreamOptions<Part>) => Promise<Outcome<Entry>>,
  onSaved?: (request: Request) => void,
): StreamedEntry<Request, Part, Entry> {
  const history = useHistoryCache();
  const [entryId, setEntryId] = useDraft<string | null>(`chats.${kind}.entryId`, null);
  const [outgoing, setOutgoing] = useDraft<SentAttempt<Request> | null>(`chats.${kind}.outgoing`, null);
  const [parts, setParts] = useState<Part[]>([]);

  const aiCall = useAiCall({
    name: kind,
    async call(request: Request, key) {
      setOutgoing({ request, key, sentAt: Date.now() });
      try {
        return await call(request, { idempotencyKey: key, onParts: setParts });
      } catch (error) {
        // Closing a page cuts its connection, while the server goes on to answer and charge.
        if (failureCode(error) !== 'unreachable') setOutgoing(undefined);
        throw error;
      }
    },
    async onResult(entry, request) {
      await history.add(entry);
      setEntryId(entry.id);
      setOutgoing(undefined);
      onSaved?.(request);
    },
  });

  const recover = useEffectEvent(() => {
    if (outgoing && !aiCall.resume(outgoing)) setOutgoing(undefined);
  });
  useEffect(() => recover(), []);

  // Cleared as a call ends, so that the next one never shows them, even for a frame.
  if (aiCall.pending === undefined && parts.length > 0) setParts([]);

  return {
    ...aiCall,
    parts,
    entry: useHistoryEntry(entryId) as Entry | undefined,
    clearError() {
      if (aiCall.error) setOutgoing(undefined);
      aiCall.clearError();
    },
  };
}
