import type { Routes } from '../http/app.ts';

export const mailboxRoutes: Routes = () => undefined;
