import type { Node } from '@tiptap/pm/model';
import { htmlOf } from './documentHtml';
import { tellHost } from './host';

/** Long enough for the keystroke to paint first. */
const FIRST_REPORT_MS = 50;
const REPORT_EVERY_MS = 200;

type Loaded = { html: string; edition: number; doc: Node };

/** Tells the app about edits to one loaded text, soon after they are made but never while a key is being handled. */
export class ChangeReporter {
  private readonly loaded: Loaded;
  private doc: Node;
  private reported: string;
  private reportedAt = -Infinity;
  private untouchedHtml: string | undefined;
  private timer: number | undefined;

  constructor(loaded: Loaded) {
    this.loaded = loaded;
    this.doc = loaded.doc;
    this.reported = loaded.html;
  }

  edited(doc: Node): void {
    this.doc = doc;
    const wait = Math.max(FIRST_REPORT_MS, this.reportedAt + REPORT_EVERY_MS - performance.now());
    this.timer ??= window.setTimeout(() => this.report(), wait);
  }

  report(): void {
    if (this.timer === undefined) return;
    window.clearTimeout(this.timer);
    this.timer = undefined;
    this.untouchedHtml ??= htmlOf(this.loaded.doc);
    const current = htmlOf(this.doc);
    // A text that reads as it did when loaded goes back byte for byte, whatever markup it came in.
    const html = current === this.untouchedHtml ? this.loaded.html : current;
    if (html === this.reported) return;
    this.reported = html;
    this.reportedAt = performance.now();
    tellHost({ type: 'change', html, edition: this.loaded.edition });
  }
}
