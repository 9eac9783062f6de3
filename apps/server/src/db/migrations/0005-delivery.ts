import type { LiveEvent } from '@cms/contract/delivery';
import type { Queries } from '../db.ts';
import { define } from '../ddl.ts';

export interface DeliveryTables {
  previews: {
    hash: string;
    projectId: string;
    sectionId: string;
    recordId: string;
    createdBy: string;
    createdAt: string;
    expiresAt: string;
    /** JSON: the ids of the photos that the link opens. */
    photoIds: string;
    values: string;
  };
  /** Calls that are still owed to a project's webhook. */
  webhookOutbox: {
    id: string;
    projectId: string;
    sectionId: string;
    recordId: string | null;
    event: LiveEvent;
    /** When the site changed, or will. */
    at: string;
    /** When a server may next take this row. */
    dueAt: string;
    attempts: number;
  };
  /** What the project file last said about things that administrators change too. Both columns are JSON. */
  appliedDefaults: { projectId: string; company: string; switches: string };
}

export const createDelivery = (trx: Queries) =>
  define(
    trx,
    `create table previews (
      hash text primary key, "projectId" text not null references projects, "sectionId" text not null,
      "recordId" text not null, "createdBy" text not null, "createdAt" text not null, "expiresAt" text not null,
      "photoIds" text not null, "values" text not null
    );
    create index "previewsByAuthor" on previews ("createdBy", "createdAt");
    create table "webhookOutbox" (
      id text primary key, "projectId" text not null references projects, "sectionId" text not null, "recordId" text,
      event text not null, at text not null, "dueAt" text not null, attempts integer not null
    );
    create index "webhookOutboxByDue" on "webhookOutbox" ("dueAt");
    create index "webhookOutboxByRecord" on "webhookOutbox" ("recordId");
    create table "appliedDefaults" (
      "projectId" text primary key references projects, company text not null, switches text not null
    )`,
  );
