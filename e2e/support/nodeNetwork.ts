import { runInThisContext } from 'node:vm';

/** Node's own implementations. The iOS and Android presets replace these globals with stubs. */
export const NODE_NETWORK = runInThisContext('({ fetch, WebSocket })');
