import { gt } from 'drizzle-orm';
import { createStore } from 'zustand/vanilla';

import { computeEventHash, GENESIS_HASH } from '@/src/domain/auditChain';
import { type AuditEventRow, auditEvents } from '@/src/services/db/schema/auditEvents';
import type { InstallationRow } from '@/src/services/db/schema/installations';
import type { PlatformServices } from '@/src/services/platform/platformServices';
import { createYieldPoint } from '@/src/services/platform/yieldPoint';
import { defineRuntimeState } from '@/src/services/runtimeState';

import { listInstallations } from './installations';
import { findEvent } from './listEvents';

/** Small enough that one page stays well inside a time slice without a JIT compiler. */
const PAGE_SIZE = 50;

export interface ChainDefect {
  kind: 'altered' | 'missing' | 'reordered' | 'unlinked';
  installationId: string;
  sequence: number;
}

export interface ChainStatus {
  checkedCount: number;
  /** True once a pass has reached the last event or a defect. */
  isComplete: boolean;
  /** The first one. */
  defect: ChainDefect | null;
}

interface ChainHead {
  sequence: number;
  hash: string;
}

const EMPTY_HEAD: ChainHead = { sequence: 0, hash: GENESIS_HASH };

/** Never stored: whoever can edit an event could edit a stored checkpoint too. */
const getCheckpoint = defineRuntimeState(() => ({
  position: Number.MIN_SAFE_INTEGER,
  headsByInstallationId: new Map<string, ChainHead>(),
}));

export const getChainStatusStore = defineRuntimeState(() =>
  createStore<ChainStatus>(() => ({ checkedCount: 0, isComplete: false, defect: null })),
);

function findEventDefect(
  services: PlatformServices,
  event: AuditEventRow,
  head: ChainHead,
): ChainDefect | null {
  const expected = { installationId: event.installationId, sequence: head.sequence + 1 };
  if (event.sequence !== expected.sequence) {
    return { ...expected, kind: findEvent(services, expected) ? 'reordered' : 'missing' };
  }
  if (computeEventHash(event) !== event.hash) {
    return { ...expected, kind: 'altered' };
  }
  return event.previousHash === head.hash ? null : { ...expected, kind: 'unlinked' };
}

/** Compares the last event of a chain with the head that was stored when it was recorded. */
function findHeadDefect(installation: InstallationRow, head: ChainHead): ChainDefect | null {
  const { id: installationId, lastSequence, lastHash } = installation;
  if (head.sequence < lastSequence) {
    return { installationId, kind: 'missing', sequence: head.sequence + 1 };
  }
  if (head.sequence > lastSequence) {
    return { installationId, kind: 'unlinked', sequence: lastSequence + 1 };
  }
  return head.hash === lastHash
    ? null
    : { installationId, kind: 'altered', sequence: lastSequence };
}

/** Checks the next page of events, and returns whether the pass has ended. */
function verifyNextPage(services: PlatformServices): boolean {
  const store = getChainStatusStore(services);
  const checkpoint = getCheckpoint(services);
  const heads = checkpoint.headsByInstallationId;
  const installations = listInstallations(services);
  const events = services.database
    .select()
    .from(auditEvents)
    .where(gt(auditEvents.position, checkpoint.position))
    .orderBy(auditEvents.position)
    .limit(PAGE_SIZE)
    .all();

  for (const event of events) {
    const { installationId, sequence } = event;
    const defect: ChainDefect | null = installations.some(({ id }) => id === installationId)
      ? findEventDefect(services, event, heads.get(installationId) ?? EMPTY_HEAD)
      : { installationId, sequence, kind: 'unlinked' };
    if (defect !== null) {
      store.setState({ isComplete: true, defect });
      return true;
    }
    heads.set(installationId, { sequence, hash: event.hash });
    checkpoint.position = event.position;
  }

  const checkedCount = store.getState().checkedCount + events.length;
  if (events.length === PAGE_SIZE) {
    store.setState({ checkedCount });
    return false;
  }
  const defects = installations.map((row) => findHeadDefect(row, heads.get(row.id) ?? EMPTY_HEAD));
  store.setState({ checkedCount, isComplete: true, defect: defects.find(Boolean) ?? null });
  return true;
}

/**
 * Recomputes every hash once per run of the app, in time slices. A later call, or one after
 * `signal` aborted, continues with the events that are not checked yet.
 */
export async function verifyChain(
  services: PlatformServices,
  signal?: AbortSignal,
): Promise<ChainStatus> {
  const store = getChainStatusStore(services);
  const yieldIfDue = createYieldPoint(services);
  let hasEnded = store.getState().defect !== null;
  while (!hasEnded && !signal?.aborted) {
    hasEnded = verifyNextPage(services);
    await yieldIfDue();
  }
  return store.getState();
}
