import { z } from "zod";

import { arrayField } from "./fields";

export const DEPARTMENTS = [
  "internal",
  "pediatrics",
  "ent",
  "ophthalmology",
  "dermatology",
  "orthopedics",
  "surgery",
  "neurosurgery",
  "obgyn",
  "urology",
  "psychiatry",
  "dentistry",
  "emergency",
] as const;
export type Department = (typeof DEPARTMENTS)[number];

export const DEPARTMENT_NAMES: Record<Department, { ko: string; ja: string }> = {
  internal: { ko: "내과", ja: "内科" },
  pediatrics: { ko: "소아과", ja: "小児科" },
  ent: { ko: "이비인후과", ja: "耳鼻咽喉科" },
  ophthalmology: { ko: "안과", ja: "眼科" },
  dermatology: { ko: "피부과", ja: "皮膚科" },
  orthopedics: { ko: "정형외과", ja: "整形外科" },
  surgery: { ko: "외과", ja: "外科" },
  neurosurgery: { ko: "신경외과", ja: "脳神経外科" },
  obgyn: { ko: "산부인과", ja: "産婦人科" },
  urology: { ko: "비뇨의학과", ja: "泌尿器科" },
  psychiatry: { ko: "정신건강의학과", ja: "精神科" },
  dentistry: { ko: "치과", ja: "歯科" },
  emergency: { ko: "응급실", ja: "救急科" },
};

/** A hospital's departments, deduplicated and in the order of DEPARTMENTS. */
export const departmentsField = arrayField(z.enum(DEPARTMENTS), DEPARTMENTS.length).overwrite(
  (selected) => DEPARTMENTS.filter((department) => selected.includes(department)),
);
