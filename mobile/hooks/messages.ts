import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Message } from '@/lib/chat/types';

import { useApi } from './session';

/** Without `messageId` the query stays idle. */
export function useMessage(messageId: string | undefined): UseQueryResult<Message> {
  const api = useApi();
  return useQuery({
    queryKey: ['message', messageId],
    queryFn: messageId
      ? ({ signal }) =>
          api.get('/messages/{message_id}', { path: { message_id: messageId }, signal })
      : skipToken,
    // Regeneration keeps the id, so a result must not outlive its screen.
    gcTime: 0,
    meta: { invalidatedBy: [{ type: 'trash_changed' }] },
  });
}
