import '@/lib/withoutEval';
import '@/session/features';
import { resumeAtLaunch } from '@/session/signIn';

export { AppRoot as default } from '@/components/shell/AppRoot';
export { AppFailure as ErrorBoundary } from '@/components/shell/Failure';

// A screen opened by a link or a notification has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

// The disk and the network answer while the first screen is still being drawn.
void resumeAtLaunch();
