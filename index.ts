import { registerRootComponent } from 'expo';

import { App } from '@/app/App';
import { defineBackgroundTask } from '@/lib/platform/backgroundTask';
import { reportError, startCrashReports } from '@/lib/platform/crashReports';
import { uploadInBackground } from '@/lib/services';

startCrashReports();
defineBackgroundTask(uploadInBackground, reportError);
registerRootComponent(App);
