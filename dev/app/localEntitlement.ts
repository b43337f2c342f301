import type { Entitlement, EntitlementService } from '../../src/services/entitlement';

const fixed = async (): Promise<Entitlement> => ({
  plan: 'Local developer plan',
  active: true,
  expiresAt: null,
});

export const localEntitlement: EntitlementService = {
  getEntitlement: fixed,
  purchase: fixed,
  restore: fixed,
};
