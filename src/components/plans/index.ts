export { IdlePlansNotice } from './IdlePlansNotice';
export { PlanCard } from './PlanCard';
export { LEVEL_TONES, usePlanWording } from './usePlanWording';
