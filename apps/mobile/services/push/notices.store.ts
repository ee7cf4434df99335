import type { Push } from '@potato/core';
import { create } from 'zustand';

/** The pushes that wait to be seen in a browser, oldest first. */
export const useNotices = create<Push[]>(() => []);

export const dismissNotice = (push: Push) =>
  useNotices.setState((notices) => notices.filter((notice) => notice !== push), true);
