import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { App } from './App';
import type { AppPlatform } from './platform/appPlatform';

/** Registers the root component as "main", the module name that the native projects start. */
export function registerApp(platform: AppPlatform): void {
  function Root(): ReactElement {
    return <App platform={platform} />;
  }
  registerRootComponent(Root);
}
