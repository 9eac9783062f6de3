import '@/lib/withoutEval';
import '@/session/features';

export { AppRoot as default } from '@/components/shell/AppRoot';
export { AppFailure as ErrorBoundary } from '@/components/shell/Failure';

// A screen opened by a link or a notification has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
