import { createStore } from 'zustand/vanilla';

import type { PlatformServices } from '@/src/services/platform/platformServices';
import { defineRuntimeState } from '@/src/services/runtimeState';

const getTransactionState = defineRuntimeState(() => ({ isOpen: false }));

/** Counts committed transactions. Screens subscribe to it and run their queries again. */
export const getCommitCountStore = defineRuntimeState(() => createStore(() => 0));

/**
 * Runs the synchronous `work` in one transaction. Every write goes through here.
 * There is one connection, so each statement on `services.database` inside `work` takes part,
 * and a nested call joins the open transaction.
 */
export function runTransaction<Result>(services: PlatformServices, work: () => Result): Result {
  const state = getTransactionState(services);
  if (state.isOpen) {
    return work();
  }

  let result: Result;
  state.isOpen = true;
  try {
    result = services.database.transaction(work);
  } finally {
    state.isOpen = false;
  }
  getCommitCountStore(services).setState((commitCount) => commitCount + 1);
  return result;
}
