import type { Routes } from '../http/app.ts';

export const deliveryRoutes: Routes = () => undefined;
