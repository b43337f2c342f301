export {
  useAccount,
  useAccountIds,
  useAccountsLoaded,
  useAccountSummaries,
  useIsAccountInSight,
  useIsAccountLive,
  usePlans,
  useProtectedCount,
  useRules,
  type AccountSummary,
} from './useAccounts';
export { useRefresh, useStaleness } from './useConnection';
export { useDisabledReason, useEdit } from './useEdit';
export { usePagedQuery } from './usePagedQuery';
export { useServices, useSignedIn, useUser } from './useSession';
export { useQuotes, useSocketMessage } from './useSocket';
