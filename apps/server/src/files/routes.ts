import type { Routes } from '../http/app.ts';

export const fileRoutes: Routes = () => undefined;
