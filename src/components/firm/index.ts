export { FloorWells } from './FigureWells';
export { FirmPolicy } from './FirmPolicy';
export { ProgrammeField } from './ProgrammeField';
export { SourceLink } from './SourceLink';
