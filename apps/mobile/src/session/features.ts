// Routes load lazily, so each module that registers a session part is also imported here.
import './start';
import '@/assistant/unsentQuestion';
import '@/drafts/drafts';
import '@/support/drafts';
import '@/uploads/openedFiles';
import '@/uploads/uploads';
