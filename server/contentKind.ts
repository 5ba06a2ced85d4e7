import type { SQL, SQLWrapper } from "drizzle-orm";
import type { AnyPgColumn } from "drizzle-orm/pg-core";
import type { z } from "zod";

import type { targetDetailSchema } from "@/contract/moderation";
import type { Notice, NoticeKind } from "@/contract/notices";
import type { PushCategory, PushPayload } from "@/contract/push";

import type { Database } from "./infrastructure/database/connection";
import type { Member } from "./infrastructure/identity/sessions";

/** What the services need to know about one kind of content. A kind omits the parts it lacks. */
export interface ContentKind {
  /** Stored as `photos.parent_type`, `reports.target_type` and `pending_pushes.source_type`. */
  type: string;
  photos?: PhotoRules;
  notices?: NoticeRules;
  reports?: ReportRules;
  /** Builds queued pushes when they are sent. A request that it leaves out is dropped. */
  loadPushes?(context: ContentContext, requests: PushRequest[]): Promise<PushContent[]>;
  /** Runs in the transaction that deletes the account, before its `users` row is deleted. */
  eraseMemberContent?(tx: Database, deletion: AccountDeletion, now: Date): Promise<void>;
  /** Runs in the transaction that stores a block. */
  handleBlock?(tx: Database, block: Block, now: Date): Promise<void>;
}

export interface ContentContext {
  db: Database;
  contentKinds: ContentKind[];
}

/** The caller, as SQL expressions. `id` is null for a guest. */
export type Viewer = Record<"id" | "isModerator", SQL>;

export interface PhotoRules {
  idColumn: AnyPgColumn;
  /** The `text[]` column of the same table that lists the photos. */
  urlsColumn: AnyPgColumn;
  /** A condition on the row of that table. */
  isVisibleTo(viewer: Viewer): SQL;
}

type NoticeText = Pick<Notice, "headline" | "subject" | "quote">;

/** A notice's text is built on each read, from the current `Fields` of the row that it is about. */
export interface NoticeRules<Kind extends NoticeKind = NoticeKind, Fields = object> {
  /** Each notice kind belongs to exactly one `NoticeRules`. */
  kinds: readonly Kind[];
  /** The column that `notices.subject_id` refers to. */
  idColumn: AnyPgColumn;
  /** Joins to the table of `idColumn`, for `fields` and `isVisibleTo`. */
  joins?: SQL;
  /** Read through JSON, so a timestamp arrives as a string. */
  fields: Record<keyof Fields, SQLWrapper>;
  /** While this is false, the notice is not listed, counted or pushed. */
  isVisibleTo(recipientId: SQLWrapper): SQL;
  formatNotice(notice: { kind: Kind; detail: string | null }, fields: Fields): NoticeText;
}

/** A push about the row `sourceId`, for the member `userId`. */
export type PushRequest = Record<"sourceId" | "userId", string>;

interface PushContent extends PushRequest {
  /** The member's preference that applies. Null for a push that cannot be turned off. */
  category: PushCategory | null;
  /** A device replaces an earlier push that has the same `collapseId`. */
  collapseId: string;
  title: string;
  message: string;
  payload: PushPayload;
  /** The time of the event, from which the push expires. */
  createdAt: Date;
}

/** Any content, reduced to the fields that reports and moderation use. */
export interface Target extends Omit<z.output<typeof targetDetailSchema>, "author"> {
  seq: number;
  author_id: string | null;
}

export interface ReportRules {
  /** Locks the target and returns what the report copies. Throws not_found if it is invisible. */
  lockForReport(tx: Database, id: string, reporter: Member): Promise<Target>;
  /** Whether a repeat of an open report adds its reason to that report, instead of being ignored. */
  appendsRepeats?: boolean;
  /** Runs in the transaction of a new report. */
  handleReport?(tx: Database, id: string, now: Date): Promise<void>;
  /** Takes the same lock as `lockForReport`, with no visibility check. */
  lockForModeration(tx: Database, id: string): Promise<void>;
  /** Returns what moderators may read of at most `ROWS_TO_FETCH` targets, in any status. */
  findTargets(db: Database, ids: string[]): Promise<Target[]>;
  /** Returns up to `ROWS_TO_FETCH` hidden targets with `seq` below `cursor`, newest first. */
  listHiddenTargets(db: Database, cursor: number): Promise<Target[]>;
  /** Is also called for a `target` that is already hidden. */
  hideTarget(tx: Database, target: Target, reason: string, now: Date): Promise<void>;
  restoreTarget(tx: Database, id: string, now: Date): Promise<void>;
}

export type Block = Record<"blockerId" | "blockedId", string>;

export interface AccountDeletion {
  userId: string;
  /** Whether public content is erased too, instead of only losing its author. */
  deleteContent: boolean;
}
