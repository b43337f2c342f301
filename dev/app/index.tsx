import { registerRootComponent } from 'expo';
import { App } from '../../App';
import { createServices } from '../../src/services';
import { localEntitlement } from './localEntitlement';

const services = { ...createServices(), entitlement: localEntitlement };

registerRootComponent(() => <App services={services} />);
