import { NativeSide } from '../../../native/support/nativeSide';
import { installExpo } from './expo';
import { installReactNative } from './reactNative';
import { Screen } from './screen';

/** Puts in place all that the native side gives a bundle before it runs. This folder runs inside the engine. */
export class Device extends NativeSide {
  screen;
  /** What the app has logged as an error, or has left uncaught. */
  errors = [];

  constructor(platform, serverUrl) {
    super(platform, serverUrl);
    this.screen = new Screen(platform);
    installReactNative(this);
    installExpo(this);
  }

  showApp() {
    globalThis.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true });
  }
}
