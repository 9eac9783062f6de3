import type { Routes } from '../http/app.ts';

export const supportRoutes: Routes = () => undefined;
