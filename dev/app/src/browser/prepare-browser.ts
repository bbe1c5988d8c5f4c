import { planSchema } from '@anouta/core';
import type { AppServices } from '@anouta/mobile';
import { localBilling, setStorePlan } from '../local-billing';
import { emulateBackButton } from './back-button';
import { browserServices } from './browser-services';
import { emulateFontScale } from './font-scale';
import { disableVoiceProcessing, replaceMicrophone } from './microphone';
import { logAnnouncements } from './screen-reader';

/**
 * Makes the browser behave like a phone, and returns the services that it lacks.
 *
 * Query parameters:
 * - `hum=TUNE_ID` records a synthesised hum of that tune in place of the microphone.
 * - `fontScale=2` emulates the system's text size.
 * - `plan=free`, `trial` or `premium` sets the subscription that the local store reports.
 * - `billing=off` leaves out BillingService, as the production entry does.
 * - `api=URL` overrides `defaultApiUrl`.
 */
export function prepareBrowser(defaultApiUrl: string): Omit<AppServices, 'appleSignIn'> {
  const parameters = new URLSearchParams(window.location.search);
  const apiUrl = parameters.get('api') ?? defaultApiUrl;
  const tuneId = parameters.get('hum');
  const plan = parameters.get('plan');

  if (tuneId) replaceMicrophone(`${apiUrl}/dev/hum/${encodeURIComponent(tuneId)}`);
  else disableVoiceProcessing();
  emulateFontScale(Number(parameters.get('fontScale') ?? 1));
  if (plan) setStorePlan(planSchema.parse(plan)).catch(console.error);
  emulateBackButton();
  logAnnouncements();
  document.documentElement.style.colorScheme = 'dark';
  Object.assign(document.body.style, { maxWidth: '480px', margin: '0 auto' });

  const billing = parameters.get('billing') === 'off' ? undefined : localBilling;
  return { ...browserServices, apiUrl, billing };
}
