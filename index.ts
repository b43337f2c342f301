import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { createServices } from './src/services';
import { startCrashReports } from './src/services/crashReports';

const bugsnagKey = process.env.EXPO_PUBLIC_BUGSNAG_KEY;
const crashReports = bugsnagKey ? startCrashReports(bugsnagKey) : undefined;
const services = createServices();

registerRootComponent(() => createElement(App, { services, crashReports }));
