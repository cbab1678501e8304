import { getCurrentUser } from '@/src/features/auth/services/currentUser';
import { signOut } from '@/src/features/auth/services/signOut';
import { countUnsent } from '@/src/features/uploads/services/uploadQueue';
import { type AsyncAction, useAsyncAction } from '@/src/shared/hooks/useAsyncAction';
import { useDatabaseQuery } from '@/src/shared/hooks/useDatabaseQuery';
import { useServices } from '@/src/shared/hooks/useServices';

interface Account {
  user: ReturnType<typeof getCurrentUser>;
  unsent: ReturnType<typeof countUnsent>;
  signOut: AsyncAction<[]>;
}

export function useAccount(): Account {
  const services = useServices();
  const unsent = useDatabaseQuery(countUnsent);
  return {
    user: useDatabaseQuery(getCurrentUser),
    unsent,
    signOut: useAsyncAction(() => signOut(services, { unsentFileCount: unsent.fileCount }), {
      shouldToastError: true,
    }),
  };
}
