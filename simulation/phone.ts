import { createClock } from '@sinonjs/fake-timers';
import axios from 'axios';
import { openStore } from '../store/openStore';
import { selectAppStage } from '../store/session/selectors';
import { Connection } from './connection';
import { Device } from './device';

const clockGlobalNames = ['Date', 'setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'];

function pickClockGlobals(source) {
  return Object.fromEntries(clockGlobalNames.map(name => [name, source[name]]));
}

/** Resolves when no promise callback is left, and before any real timer or socket callback. */
function flushPromises() {
  return new Promise(resolve => process.nextTick(resolve));
}

/** The app's real store on a simulated device, clock and connection. */
export class Phone {
  readonly device = new Device();
  readonly connection = new Connection();
  readonly clock = createClock();
  /** How far the device's clock is ahead of the true time. */
  clockOffsetMs = 0;
  isConnected = true;
  isSigningOut = false;
  token = null;
  store = null;
  appProcess = null;
  private hasSessionChanged = false;
  private connectivityListener = null;

  constructor(
    readonly name,
    readonly member,
    private readonly simulation,
  ) {}

  get state() {
    return this.store.getState();
  }

  get stage() {
    return selectAppStage(this.state);
  }

  get nowMs() {
    return this.simulation.nowMs + this.clockOffsetMs;
  }

  setConnected(isConnected) {
    this.isConnected = isConnected;
    return this.run(() => this.connectivityListener?.(isConnected));
  }

  /** Runs `action` in the app, and then lets the app run until it waits for a timer or a response. */
  async run(action) {
    await this.runWithPhoneGlobals(action);
    while (this.appProcess.isKilled || this.hasSessionChanged) {
      if (this.appProcess.isKilled) {
        this.simulation.count('app kills between writes');
      }
      await this.openApp();
    }
  }

  /** Kills the app if it is running, and launches it. */
  async launch() {
    await this.openApp();
    await this.run(() => undefined);
  }

  async stop() {
    if (this.store) {
      this.appProcess.isKilled = true;
      await this.runWithPhoneGlobals(() => this.store.close());
    }
  }

  private async openApp() {
    await this.stop();
    // A request that has already left the phone can still reach the server.
    for (const request of this.connection.requests) {
      this.simulation.delayRequest(this, request);
      this.connection.disconnect(request);
    }
    this.hasSessionChanged = false;
    this.isSigningOut = false;
    this.connectivityListener = null;
    const appProcess = this.device.startProcess();
    this.appProcess = appProcess;
    await this.runWithPhoneGlobals(async () => {
      this.store = await openStore(this.createPlatform(), () => {
        this.hasSessionChanged ||= !appProcess.isKilled;
      });
    });
  }

  private createPlatform() {
    return {
      apiUrl: this.simulation.server.url,
      generateId: this.simulation.random.generateId,
      openStorage: this.appProcess.openStorage,
      keychain: this.appProcess.keychain,
      connectivity: {
        subscribe: listener => {
          this.connectivityListener = listener;
          listener(this.isConnected);
          return () => undefined;
        },
      },
      entitlements: { current: async () => [] },
      crashReporter: { reportError: error => this.simulation.reportError(this, error) },
    };
  }

  /** Only one phone runs at a time, so each can have the global clock and the default adapter. */
  private async runWithPhoneGlobals(action) {
    const realGlobals = pickClockGlobals(globalThis);
    const realAdapter = axios.defaults.adapter;
    this.clock.setSystemTime(this.nowMs);
    Object.assign(globalThis, pickClockGlobals(this.clock));
    axios.defaults.adapter = this.connection.holdRequest;
    try {
      await action();
      await flushPromises();
    } finally {
      Object.assign(globalThis, realGlobals);
      axios.defaults.adapter = realAdapter;
    }
  }
}
