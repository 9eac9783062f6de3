import { exchange, type Answer, type Chat, type Manual } from '@cms/contract/assistant';
import { useQuery } from '@tanstack/react-query';
import { api, get } from './api';
import { chatKey } from './consent';
import { queryClient } from './queryClient';

// Never kept on the device, so withdrawing consent anywhere leaves no copy behind.
const IN_MEMORY = { meta: { persist: false }, gcTime: 60_000 };

export const useChat = () =>
  useQuery({
    queryKey: chatKey,
    queryFn: ({ signal }) => get<Chat>('/assistant/messages', undefined, signal),
    ...IN_MEMORY,
  });

export async function askAssistant(question: { id: string; text: string }): Promise<Answer> {
  const { data: answer } = await api.post<Answer>('/assistant/messages', question);
  queryClient.setQueryData<Chat>(chatKey, (chat) =>
    !chat || chat.messages.some(({ id }) => id === question.id)
      ? chat
      : { ...chat, messages: [...chat.messages, ...exchange(question.id, question.text, answer)] },
  );
  return answer;
}

export const useManual = () =>
  useQuery({ queryKey: ['manual'], queryFn: ({ signal }) => get<Manual>('/manual', undefined, signal) });

/** `lastMessageId` only makes the suggestion follow the thread. */
export const useSuggestion = (ticketId: string, lastMessageId: string) =>
  useQuery({
    queryKey: ['assistant', 'suggestion', ticketId, lastMessageId],
    queryFn: ({ signal }) => get<Answer>(`/tickets/${ticketId}/suggestion`, undefined, signal),
    ...IN_MEMORY,
  });
