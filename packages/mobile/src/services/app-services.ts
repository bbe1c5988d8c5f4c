import type { ClipFileService } from './audio/clip-files';
import type { AppleSignInService } from './auth/apple-sign-in';
import type { TokenStore } from './auth/token-store';
import type { BillingService } from './billing/billing-service';
import type { PushService } from './push/push-service';
import type { SharingService } from './sharing/sharing-service';

/** The dependencies that an entry point passes to `createApp`. */
export interface AppServices {
  apiUrl: string;
  tokenStore: TokenStore;
  appleSignIn: AppleSignInService;
  clipFiles: ClipFileService;
  sharing: SharingService;
  openSystemSettings(): Promise<void>;
  billing?: BillingService;
  push?: PushService;
}

let appServices: AppServices | null = null;

export function setAppServices(services: AppServices): void {
  appServices = services;
}

export function getAppServices(): AppServices {
  if (!appServices) throw new Error('getAppServices was called before createApp.');
  return appServices;
}
