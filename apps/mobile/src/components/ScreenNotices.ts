import { createContext, type ReactNode } from 'react';

/** Banners that concern the whole app, such as Offline. Every screen shows them under its title. */
export const ScreenNotices = createContext<ReactNode>(null);
