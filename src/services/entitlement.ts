export interface Entitlement {
  /** The plan's name, as the store words it. */
  plan: string;
  active: boolean;
  /** ISO 8601, or null if the plan has no end. */
  expiresAt: string | null;
}

/** Stands in front of a store's billing. Protection never depends on what it answers. */
export interface EntitlementService {
  getEntitlement(): Promise<Entitlement>;
  purchase(): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
}
