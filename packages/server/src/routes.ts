import { registerAccountRoutes } from './accounts/account-routes';
import { registerAuthRoutes } from './accounts/auth-routes';
import { registerAlbumRoutes } from './album/album-routes';
import { registerHiddenSongRoutes } from './album/hidden-song-routes';
import { registerReactionRoutes } from './album/reaction-routes';
import { registerCardRoutes } from './cards/routes';
import { registerCatalogRoutes } from './catalog/routes';
import type { ServerContext, Subsystems } from './context';
import { registerExportRoutes } from './export/routes';
import { registerFamilyRoutes } from './families/routes';
import { registerHealthRoutes } from './http/health-routes';
import type { HttpApp } from './http/http-app';
import { registerPlanRoutes } from './plans/routes';
import { registerPreviewRoutes } from './previews/routes';
import { registerSearchRoutes } from './search/routes';
import { registerTakeRoutes } from './takes/routes';
import { registerTalkRoutes } from './talk/routes';

export function registerRoutes(app: HttpApp, context: ServerContext, subsystems: Subsystems): void {
  registerHealthRoutes(app, context);
  registerAuthRoutes(app, context);
  registerAccountRoutes(app, context);
  registerFamilyRoutes(app, context);
  registerPlanRoutes(app, context);
  registerSearchRoutes(app, context, subsystems);
  registerCatalogRoutes(app, context, subsystems);
  registerPreviewRoutes(app, context, subsystems);
  registerTakeRoutes(app, context, subsystems);
  registerCardRoutes(app, context, subsystems);
  registerAlbumRoutes(app, context);
  registerReactionRoutes(app, context);
  registerHiddenSongRoutes(app, context);
  registerTalkRoutes(app, context);
  registerExportRoutes(app, context);
}
