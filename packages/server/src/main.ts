import { createProductionServices } from './production-services';
import { createServer } from './server';
import { readSettings } from './settings';
import { stopOnSignal } from './shutdown';
import { exitOnStartupError } from './startup-error';

try {
  const settings = readSettings(process.env);
  const services = createProductionServices(settings);
  if (!services.textGenerator) {
    services.logger.warn('TEXT_MODEL_URL and TEXT_MODEL are not set, so memory cards will fail');
  }
  const server = await createServer(settings, services);
  await server.listen();
  stopOnSignal(server.stop);
  // Node's own report would print the error's message, which can quote a user's text.
  process.on('uncaughtException', (err) => {
    services.logger.fatal({ err }, 'uncaught exception');
    process.exit(1);
  });
} catch (error) {
  exitOnStartupError(error);
}
