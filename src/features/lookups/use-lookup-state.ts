import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import { LOOKUP_IDS, type LookupId } from '@/domain/lookups/lookup-row';

interface LookupState {
  lookupId: LookupId;
  query: string;
  setLookupId: (lookupId: LookupId) => void;
  setQuery: (query: string) => void;
}

/**
 * Holds the table and the query, which /lookups?table=<id>&query=<text> replaces. They are state
 * and not parameters, so that a key press does not render the navigator.
 */
export function useLookupState(): LookupState {
  const params = useLocalSearchParams<{ table?: string; query?: string }>();
  const [lookupId, setLookupId] = useState<LookupId>('cid10');
  const [query, setQuery] = useState('');

  const request = params.table || params.query ? `${params.table} ${params.query}` : undefined;
  const [appliedRequest, setAppliedRequest] = useState<string>();
  if (request !== appliedRequest) {
    setAppliedRequest(request);
    if (request) {
      setLookupId(LOOKUP_IDS.find((id) => id === params.table) ?? lookupId);
      setQuery(String(params.query ?? ''));
    }
  }
  // The tab stays mounted, so the same link has an effect again only once its parameters are gone.
  useEffect(() => {
    if (request) router.setParams({ table: undefined, query: undefined });
  }, [request]);

  return { lookupId, query, setLookupId, setQuery };
}
