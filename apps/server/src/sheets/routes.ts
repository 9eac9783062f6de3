import type { Routes } from '../http/app.ts';

export const sheetRoutes: Routes = () => undefined;
