import { create } from 'zustand';

const useDrafts = create<Record<string, string>>(() => ({}));

/** What the grower has typed. It outlasts a look back at the result, and a failed send. */
export function useDraft(conversationId: string) {
  const text = useDrafts((drafts) => drafts[conversationId] ?? '');
  const change = (edit: (current: string) => string) =>
    useDrafts.setState((drafts) => ({ [conversationId]: edit(drafts[conversationId] ?? '') }));

  return {
    text,
    set: (typed: string) => change(() => typed),
    take: (sent: string) => change((current) => current.replace(sent, '').trim()),
    putBack: (unsent: string) => change((current) => `${unsent} ${current}`.trim()),
  };
}
