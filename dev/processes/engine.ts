import { simulatedTerminals } from '../broker/terminalHost';
import { runEngine } from './runEngine';

runEngine(() => simulatedTerminals(Number(process.env.SIM_LINK_PORT)));
