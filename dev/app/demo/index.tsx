import { registerRootComponent } from 'expo';
import { App } from '../../../App';
import { createFake } from '../fake';
import { localEntitlement } from '../localEntitlement';
import { demoScript, demoState } from './tradingDay';

const fake = createFake(demoState());
const services = { ...fake.services, entitlement: localEntitlement };
fake.signIn();
void fake.play(demoScript());

registerRootComponent(() => <App services={services} />);
