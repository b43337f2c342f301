export { FloorWells } from './FigureWells';
export { FirmPolicy } from './FirmPolicy';
export { ProgrammeField } from './ProgrammeField';
export { Rearm } from './Rearm';
export { SourceLink } from './SourceLink';
