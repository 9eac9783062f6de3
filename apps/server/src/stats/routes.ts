import type { Routes } from '../http/app.ts';

export const statsRoutes: Routes = () => undefined;
