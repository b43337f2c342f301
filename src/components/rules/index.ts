export { ConflictReview } from './ConflictReview';
export { FirmSection } from './FirmSection';
export { Outlook } from './Outlook';
export { OwnRules } from './OwnRules';
export { RulesHeading } from './RulesHeading';
export { Safeguards } from './Safeguards';
export { SaveActions, SaveBar } from './SaveBar';
export { SaveSheet } from './SaveSheet';
export { WaitingNotice } from './WaitingNotice';
