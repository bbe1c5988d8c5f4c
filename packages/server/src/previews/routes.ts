import type { ServerContext, Subsystems } from '../context';
import type { HttpApp } from '../http/http-app';

export function registerPreviewRoutes(
  _app: HttpApp,
  _context: ServerContext,
  _subsystems: Subsystems,
): void {}
