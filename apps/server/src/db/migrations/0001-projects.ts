import type { Generated } from 'kysely';
import type { Queries } from '../db.ts';
import { define } from '../ddl.ts';

export interface ProjectsTables {
  meta: { key: string; value: string };
  projects: {
    id: string;
    key: string;
    name: string;
    domain: string;
    siteUrl: string | null;
    timeZone: string;
    licencePlan: string;
    licenceExpires: string;
    seats: number;
    providerContact: string;
    /** Rises whenever a section's definition or switch changes. */
    sectionsVersion: Generated<number>;
    /** Rises whenever an answer of the public API may change. */
    contentVersion: Generated<number>;
  };
  /** What is too long to read with every request. `company` and `legalTexts` are JSON. */
  projectDetails: {
    projectId: string;
    company: Generated<string>;
    legalTexts: Generated<string>;
    /** Markdown that the provider adds to the default manual. */
    manual: Generated<string>;
    webhookUrl: string | null;
    webhookSecret: string | null;
  };
  sections: {
    seq: number;
    id: string;
    projectId: string;
    key: string;
    type: string;
    /** JSON: label, icon, schema, listColumns and content. */
    definition: string;
    enabled: number;
    order: number;
    recordCount: Generated<number>;
  };
}

export const createProjects = (trx: Queries) =>
  define(
    trx,
    `create table meta (key text primary key, value text not null);
    create table projects (
      id text primary key, key text not null unique, name text not null, domain text not null unique, "siteUrl" text,
      "timeZone" text not null, "licencePlan" text not null, "licenceExpires" text not null, seats integer not null,
      "providerContact" text not null, "sectionsVersion" bigint not null default 1, "contentVersion" bigint not null default 1
    );
    create table "projectDetails" (
      "projectId" text primary key references projects, company text not null default '{}',
      "legalTexts" text not null default '[]', manual text not null default '', "webhookUrl" text, "webhookSecret" text
    );
    create table sections (
      seq integer primary key, id text not null unique, "projectId" text not null references projects, key text not null,
      type text not null, enabled integer not null, "order" integer not null, "recordCount" integer not null default 0,
      definition text not null, unique ("projectId", key)
    )`,
  );
