import type { PlatformServices } from '@/src/services/platform/platformServices';
import { defineRuntimeState } from '@/src/services/runtimeState';

const getAuthState = defineRuntimeState(() => ({ revision: 0 }));

/** Call at each sign-in and sign-out. Responses to earlier auth requests are then discarded. */
export function discardPendingAuthResponses(services: PlatformServices): void {
  getAuthState(services).revision += 1;
}

/** Returns a function that tells whether a sign-in or sign-out has happened since this call. */
export function watchUserChange(services: PlatformServices): () => boolean {
  const { revision } = getAuthState(services);
  return () => getAuthState(services).revision !== revision;
}
