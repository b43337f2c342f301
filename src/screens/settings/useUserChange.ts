import type { UserChanges } from '../../../domain/auth';
import { toast } from '../../components/ui';
import { useEdit, useServices } from '../../hooks/data';

/** For a control that saves at once. It goes on showing the old value until the server has the new one. */
export function useUserChange() {
  const { run, disabledReason } = useEdit(useServices().user.update);
  async function change(changes: UserChanges) {
    const result = await run(changes);
    if (!result.ok) toast.error(result.message);
    return result.ok;
  }
  return { change, offline: disabledReason !== undefined };
}
