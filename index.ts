import { registerRootComponent } from 'expo';

import { App } from '@/app/App';
import { uploadInBackground } from '@/lib/deviceServices';
import { defineBackgroundTask } from '@/lib/platform/backgroundTask';
import { reportError, startCrashReports } from '@/lib/platform/crashReports';
import { keepForOffline } from '@/lib/platform/offlineCopy';
import { preventScreenCapture } from '@/lib/platform/screenCapture';

startCrashReports();
preventScreenCapture(reportError);
defineBackgroundTask(uploadInBackground, reportError);
keepForOffline();
registerRootComponent(App);
