import type { Routes } from '../http/app.ts';

export const assistantRoutes: Routes = () => undefined;
