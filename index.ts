import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { z } from 'zod';
import { App } from './App';
import { createServices } from './src/services';
import { startCrashReports } from './src/services/crashReports';

// The web app's content security policy forbids the generated code that zod would otherwise try.
z.config({ jitless: true });

const bugsnagKey = process.env.EXPO_PUBLIC_BUGSNAG_KEY;
const crashReports = bugsnagKey ? startCrashReports(bugsnagKey) : undefined;
const services = createServices();

registerRootComponent(() => createElement(App, { services, crashReports }));
