import { randomUUID } from "node:crypto";

import { NAMBA_STATION } from "@/services/map/geometry";
import { createAttempt } from "@/test-utils/study";

export function createPlanChanges() {
  const stop = {
    id: randomUUID(),
    name: "도톤보리",
    time: "10:00",
    memo: "메모",
    sight_id: "dotonbori",
    move_count: 1,
    ...NAMBA_STATION,
  };
  const plan = { title: "난바 산책", date: "2030-04-01", stops: [stop] };
  return {
    changes: [{ id: randomUUID(), revision: 0, edit: { id: randomUUID(), count: 1 }, plan }],
  };
}

export function createTickChanges() {
  return {
    changes: [{ item_id: "residence-card", done: true, edit: { id: randomUUID(), count: 1 } }],
  };
}

export function createRecordChanges() {
  const change = {
    collection: "checklist_settings",
    key: "default",
    revision: 0,
    edit: { id: randomUUID(), count: 1 },
    value: { ward_id: "naniwa" },
    changed_fields: ["ward_id"],
  };
  return { changes: [change] };
}

export function createStudyRecovery(answeredAt: Date) {
  const { words, days } = createAttemptBatch(answeredAt).summary;
  return { revision: 1, words, days };
}

export function createAttemptBatch(answeredAt: Date) {
  const answered_at = answeredAt.toISOString();
  return {
    since: 0,
    attempts: [createAttempt({ answered_at, as_guest: false })],
    summary: {
      id: randomUUID(),
      words: { 2: { miss_count: 1, correct_run: 0, last_missed_at: answered_at } },
      days: { "2025-04-01": { questions: 2, correct: 1 } },
    },
  };
}
